import { Controller, NotImplementedException, Post, Query } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';

import { UserId } from '../auth/session.decorator.js';
import { LocalDate } from '../http/local-date.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  type ImportQuery,
  importQuerySchema,
  type ImportReport,
  importReportSchema,
} from './imports.schemas.js';

@Controller('imports')
export class ImportsController {
  @Post()
  @ApiConsumes('text/csv')
  @ApiBody({ schema: { type: 'string' } })
  @RespondsWith(importReportSchema)
  importLibrary(
    @UserId() userId: string,
    @Query({ schema: importQuerySchema }) query: ImportQuery,
    @LocalDate() localDate: string,
  ): Promise<ImportReport> {
    throw new NotImplementedException();
  }
}
