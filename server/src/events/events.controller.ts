import {
  Body,
  Controller,
  HttpCode,
  HttpStatus,
  NotImplementedException,
  Post,
} from '@nestjs/common';

import { Public } from '../auth/public.decorator.js';
import { type EventBatch, eventBatchSchema } from './events.schemas.js';

@Controller('events')
export class EventsController {
  @Post()
  @Public()
  @HttpCode(HttpStatus.ACCEPTED)
  recordEvents(@Body({ schema: eventBatchSchema }) body: EventBatch): Promise<void> {
    throw new NotImplementedException();
  }
}
