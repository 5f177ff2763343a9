import { Controller, Get, Query } from '@nestjs/common';

import { UserId } from '../auth/session.decorator.js';
import { type BookList, bookListSchema } from '../books/books.schemas.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { type BurstQuery, burstQuerySchema } from './burst.schemas.js';
import { BurstService } from './burst.service.js';

@Controller('burst')
export class BurstController {
  constructor(private readonly burst: BurstService) {}

  @Get()
  @RespondsWith(bookListSchema)
  listBurstCards(
    @UserId() userId: string,
    @Query({ schema: burstQuerySchema }) query: BurstQuery,
  ): Promise<BookList> {
    return this.burst.listCards(userId, query);
  }
}
