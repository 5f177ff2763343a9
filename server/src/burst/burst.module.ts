import { Module } from '@nestjs/common';

import { RecommendationsModule } from '../recommendations/recommendations.module.js';
import { BurstController } from './burst.controller.js';
import { BurstService } from './burst.service.js';

@Module({
  imports: [RecommendationsModule],
  controllers: [BurstController],
  providers: [BurstService],
})
export class BurstModule {}
