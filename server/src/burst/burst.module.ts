import { Module } from '@nestjs/common';

import { BooksModule } from '../books/books.module.js';
import { RecommendationsModule } from '../recommendations/recommendations.module.js';
import { BurstController } from './burst.controller.js';
import { BurstService } from './burst.service.js';

@Module({
  imports: [BooksModule, RecommendationsModule],
  controllers: [BurstController],
  providers: [BurstService],
})
export class BurstModule {}
