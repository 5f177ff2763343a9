import { Body, Controller, Delete, Get, Param, Put, Query } from '@nestjs/common';

import { UserId } from '../auth/session.decorator.js';
import { LocalDate } from '../http/local-date.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { createInputError } from '../http/validation.pipe.js';
import type { BookRecords } from './book-records.js';
import {
  bookRecordsSchema,
  type HistoryPage,
  historyPageSchema,
  type HistoryWrite,
  historyWriteSchema,
  type PageQuery,
  pageQuerySchema,
  type RecordParams,
  recordParamsSchema,
  type RemovalQuery,
  removalQuerySchema,
} from './library.schemas.js';
import { LibraryService } from './library.service.js';

@Controller('history')
export class HistoryController {
  constructor(private readonly library: LibraryService) {}

  @Get()
  @RespondsWith(historyPageSchema)
  listHistory(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<HistoryPage> {
    return this.library.listPage(userId, 'history', query);
  }

  @Put(':book_id')
  @RespondsWith(bookRecordsSchema)
  putHistoryEntry(
    @UserId() userId: string,
    @Param({ schema: recordParamsSchema }) params: RecordParams,
    @Body({ schema: historyWriteSchema }) body: HistoryWrite,
    @LocalDate() localDate: string,
  ): Promise<BookRecords> {
    if (body.finished_on && body.finished_on > localDate) {
      throw createInputError('finished_on: The date is in the future');
    }
    return this.library.commitWrite(userId, { action: 'put', list: 'history', ...params, ...body });
  }

  @Delete(':book_id')
  @RespondsWith(bookRecordsSchema)
  deleteHistoryEntry(
    @UserId() userId: string,
    @Param({ schema: recordParamsSchema }) params: RecordParams,
    @Query({ schema: removalQuerySchema }) query: RemovalQuery,
  ): Promise<BookRecords> {
    return this.library.commitWrite(userId, {
      action: 'delete',
      list: 'history',
      ...params,
      ...query,
    });
  }
}
