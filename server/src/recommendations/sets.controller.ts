import { Controller, Get, HttpStatus, Param, Post, Query } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';

import { UserId } from '../auth/session.decorator.js';
import { type CategoryQuery, categoryQuerySchema } from '../http/common.schemas.js';
import { LocalDate } from '../http/local-date.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { IdempotencyKey } from './idempotency-key.decorator.js';
import {
  type ActiveSet,
  activeSetSchema,
  type RecommendationSet,
  recommendationSetSchema,
  type SlotParams,
  slotParamsSchema,
} from './sets.schemas.js';
import { SetsService } from './sets.service.js';
import { SlotsService } from './slots.service.js';

@Controller('sets')
export class SetsController {
  constructor(
    private readonly sets: SetsService,
    private readonly slots: SlotsService,
  ) {}

  @Get('active')
  @RespondsWith(activeSetSchema)
  getActiveSet(
    @UserId() userId: string,
    @Query({ schema: categoryQuerySchema }) query: CategoryQuery,
    @LocalDate() localDate: string,
  ): Promise<ActiveSet> {
    return this.sets.getActiveSet({ userId, category: query.category, localDate });
  }

  @Post()
  @ApiHeader({ name: 'Idempotency-Key', required: false })
  @RespondsWith(recommendationSetSchema, HttpStatus.CREATED)
  createSet(
    @UserId() userId: string,
    @Query({ schema: categoryQuerySchema }) query: CategoryQuery,
    @LocalDate() localDate: string,
    @IdempotencyKey() idempotencyKey: string | undefined,
  ): Promise<RecommendationSet> {
    return this.sets.createSet({ userId, category: query.category, localDate, idempotencyKey });
  }

  @Post(':id/slots/:slot/replace')
  @RespondsWith(recommendationSetSchema)
  replaceSlot(
    @UserId() userId: string,
    @Param({ schema: slotParamsSchema }) params: SlotParams,
  ): Promise<RecommendationSet> {
    return this.slots.replaceSlot(userId, params.id, params.slot);
  }
}
