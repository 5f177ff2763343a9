import { Controller, Delete, Get, HttpCode, HttpStatus } from '@nestjs/common';

import { UserId } from '../auth/session.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { type Taste, tasteSchema } from './taste.schemas.js';
import { TasteService } from './taste.service.js';

@Controller('taste')
export class TasteController {
  constructor(private readonly taste: TasteService) {}

  @Get()
  @RespondsWith(tasteSchema)
  getTaste(@UserId() userId: string): Promise<Taste> {
    return this.taste.getTaste(userId);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  clearTaste(@UserId() userId: string): Promise<void> {
    return this.taste.clearTaste(userId);
  }
}
