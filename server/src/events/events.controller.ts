import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';

import { Public } from '../auth/public.decorator.js';
import { type EventBatch, eventBatchSchema } from './events.schemas.js';
import { EventsService } from './events.service.js';

@Controller('events')
export class EventsController {
  constructor(private readonly events: EventsService) {}

  @Post()
  @Public()
  @HttpCode(HttpStatus.ACCEPTED)
  recordEvents(@Body({ schema: eventBatchSchema }) body: EventBatch): Promise<void> {
    return this.events.recordEvents(body);
  }
}
