import { Module } from '@nestjs/common';

import { BooksModule } from '../books/books.module.js';
import { CatalogIndexRepository } from './catalog-index/catalog-index.repository.js';
import { CatalogIndexService } from './catalog-index/catalog-index.service.js';
import { DailyUsageRepository } from './daily-usage.repository.js';
import { PicksService } from './picks.service.js';
import { ReaderRepository } from './reader.repository.js';
import { SetsController } from './sets.controller.js';
import { SetsRepository } from './sets.repository.js';
import { SetsService } from './sets.service.js';
import { SimilarBooksController } from './similar-books.controller.js';
import { SimilarBooksService } from './similar-books.service.js';
import { SlotsService } from './slots.service.js';

@Module({
  imports: [BooksModule],
  controllers: [SimilarBooksController, SetsController],
  providers: [
    CatalogIndexRepository,
    CatalogIndexService,
    DailyUsageRepository,
    PicksService,
    ReaderRepository,
    SetsRepository,
    SetsService,
    SimilarBooksService,
    SlotsService,
  ],
  exports: [CatalogIndexService, ReaderRepository, SlotsService],
})
export class RecommendationsModule {}
