import { Module } from '@nestjs/common';

import { TasteModule } from '../taste/taste.module.js';
import { CatalogIndexRepository } from './catalog-index/catalog-index.repository.js';
import { CatalogIndexService } from './catalog-index/catalog-index.service.js';
import { DailyUsageRepository } from './daily-usage.repository.js';
import { PicksService } from './picks.service.js';
import { ReaderRepository } from './reader.repository.js';
import { RecommendedBooksRepository } from './recommended-books.repository.js';
import { SetsController } from './sets.controller.js';
import { SetsRepository } from './sets.repository.js';
import { SetsService } from './sets.service.js';
import { SimilarBooksController } from './similar-books.controller.js';
import { SimilarBooksService } from './similar-books.service.js';
import { SlotsService } from './slots.service.js';

@Module({
  imports: [TasteModule],
  controllers: [SimilarBooksController, SetsController],
  providers: [
    CatalogIndexRepository,
    CatalogIndexService,
    DailyUsageRepository,
    PicksService,
    ReaderRepository,
    RecommendedBooksRepository,
    SetsRepository,
    SetsService,
    SimilarBooksService,
    SlotsService,
  ],
  exports: [CatalogIndexService, ReaderRepository, RecommendedBooksRepository, SlotsService],
})
export class RecommendationsModule {}
