import {
  Controller,
  Get,
  HttpStatus,
  NotImplementedException,
  Param,
  Post,
  Query,
} from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';

import { UserId } from '../auth/session.decorator.js';
import { type CategoryQuery, categoryQuerySchema } from '../http/common.schemas.js';
import { LocalDate } from '../http/local-date.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  type ActiveSet,
  activeSetSchema,
  type RecommendationSet,
  recommendationSetSchema,
  type SlotParams,
  slotParamsSchema,
} from './sets.schemas.js';

@Controller('sets')
export class SetsController {
  @Get('active')
  @RespondsWith(activeSetSchema)
  getActiveSet(
    @UserId() userId: string,
    @Query({ schema: categoryQuerySchema }) query: CategoryQuery,
    @LocalDate() localDate: string,
  ): Promise<ActiveSet> {
    throw new NotImplementedException();
  }

  @Post()
  @ApiHeader({ name: 'Idempotency-Key', required: false })
  @RespondsWith(recommendationSetSchema, HttpStatus.CREATED)
  createSet(
    @UserId() userId: string,
    @Query({ schema: categoryQuerySchema }) query: CategoryQuery,
    @LocalDate() localDate: string,
  ): Promise<RecommendationSet> {
    throw new NotImplementedException();
  }

  @Post(':id/slots/:slot/replace')
  @RespondsWith(recommendationSetSchema)
  replaceSlot(
    @UserId() userId: string,
    @Param({ schema: slotParamsSchema }) params: SlotParams,
  ): Promise<RecommendationSet> {
    throw new NotImplementedException();
  }
}
