import { Module } from '@nestjs/common';

import { RecommendationsModule } from '../recommendations/recommendations.module.js';
import { TasteModule } from '../taste/taste.module.js';
import { DismissedController } from './dismissed.controller.js';
import { HistoryController } from './history.controller.js';
import { LibraryRepository } from './library.repository.js';
import { LibraryService } from './library.service.js';
import { SavedController } from './saved.controller.js';

@Module({
  imports: [RecommendationsModule, TasteModule],
  controllers: [HistoryController, SavedController, DismissedController],
  providers: [LibraryService, LibraryRepository],
  exports: [LibraryService],
})
export class LibraryModule {}
