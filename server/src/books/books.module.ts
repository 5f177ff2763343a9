import { Module } from '@nestjs/common';

import { TasteModule } from '../taste/taste.module.js';
import { BooksController } from './books.controller.js';
import { BooksRepository } from './books.repository.js';
import { BooksService } from './books.service.js';
import { SearchRepository } from './search/search.repository.js';
import { SearchService } from './search/search.service.js';

@Module({
  imports: [TasteModule],
  controllers: [BooksController],
  providers: [BooksService, BooksRepository, SearchService, SearchRepository],
  exports: [BooksService, BooksRepository],
})
export class BooksModule {}
