import { Module } from '@nestjs/common';

import { TasteController } from './taste.controller.js';
import { TasteRepository } from './taste.repository.js';
import { TasteService } from './taste.service.js';

@Module({
  controllers: [TasteController],
  providers: [TasteService, TasteRepository],
  exports: [TasteService],
})
export class TasteModule {}
