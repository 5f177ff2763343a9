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

@Controller('saved')
export class SavedController {
  constructor(private readonly library: LibraryService) {}

  @Get()
  @RespondsWith(recordPageSchema)
  listSaved(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<RecordPage> {
    return this.library.listPage(userId, 'saved', query);
  }

  @Put(':book_id')
  @RespondsWith(bookRecordsSchema)
  putSavedBook(
    @UserId() userId: string,
    @Param({ schema: recordParamsSchema }) params: RecordParams,
    @Body({ schema: recordWriteSchema }) body: RecordWrite,
  ): Promise<BookRecords> {
    return this.library.commitWrite(userId, { action: 'put', list: 'saved', ...params, ...body });
  }

  @Delete(':book_id')
  @RespondsWith(bookRecordsSchema)
  deleteSavedBook(
    @UserId() userId: string,
    @Param({ schema: recordParamsSchema }) params: RecordParams,
    @Query({ schema: removalQuerySchema }) query: RemovalQuery,
  ): Promise<BookRecords> {
    return this.library.commitWrite(userId, {
      action: 'delete',
      list: 'saved',
      ...params,
      ...query,
    });
  }
}
