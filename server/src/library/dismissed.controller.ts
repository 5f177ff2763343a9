import { Body, Controller, Delete, Get, Param, Put, Query } from '@nestjs/common';

import { UserId } from '../auth/session.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { BookRecords } from './book-records.js';
import {
  bookRecordsSchema,
  type RecordPage,
  recordPageSchema,
  type RecordWrite,
  recordWriteSchema,
  type PageQuery,
  pageQuerySchema,
  type RecordParams,
  recordParamsSchema,
  type RemovalQuery,
  removalQuerySchema,
} from './library.schemas.js';
import { LibraryService } from './library.service.js';

@Controller('dismissed')
export class DismissedController {
  constructor(private readonly library: LibraryService) {}

  @Get()
  @RespondsWith(recordPageSchema)
  listDismissed(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<RecordPage> {
    return this.library.listPage(userId, 'dismissed', query);
  }

  @Put(':book_id')
  @RespondsWith(bookRecordsSchema)
  putDismissal(
    @UserId() userId: string,
    @Param({ schema: recordParamsSchema }) params: RecordParams,
    @Body({ schema: recordWriteSchema }) body: RecordWrite,
  ): Promise<BookRecords> {
    return this.library.commitWrite(userId, {
      action: 'put',
      list: 'dismissed',
      ...params,
      ...body,
    });
  }

  @Delete(':book_id')
  @RespondsWith(bookRecordsSchema)
  deleteDismissal(
    @UserId() userId: string,
    @Param({ schema: recordParamsSchema }) params: RecordParams,
    @Query({ schema: removalQuerySchema }) query: RemovalQuery,
  ): Promise<BookRecords> {
    return this.library.commitWrite(userId, {
      action: 'delete',
      list: 'dismissed',
      ...params,
      ...query,
    });
  }
}
