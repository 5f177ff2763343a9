import { Module } from '@nestjs/common';

import { BooksModule } from '../books/books.module.js';
import { CatalogIndexRepository } from '../recommendations/catalog-index/catalog-index.repository.js';
import { RecommendationsModule } from '../recommendations/recommendations.module.js';
import { TasteModule } from '../taste/taste.module.js';
import { ImportsController } from './imports.controller.js';
import { ImportsRepository } from './imports.repository.js';
import { ImportsService } from './imports.service.js';
import { BookMatcherRepository } from './matching/book-matcher.repository.js';
import { BookMatcherService } from './matching/book-matcher.service.js';

@Module({
  imports: [BooksModule, RecommendationsModule, TasteModule],
  controllers: [ImportsController],
  providers: [
    BookMatcherRepository,
    BookMatcherService,
    CatalogIndexRepository,
    ImportsRepository,
    ImportsService,
  ],
})
export class ImportsModule {}
