import { Body, Controller, Post, Query, UseInterceptors } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';

import { UserId } from '../auth/session.decorator.js';
import { LocalDate, TimeZone } from '../http/local-date.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { CsvBodyInterceptor } from './csv-body.interceptor.js';
import {
  type ImportQuery,
  importQuerySchema,
  type ImportReport,
  importReportSchema,
} from './imports.schemas.js';
import { ImportsService } from './imports.service.js';

@Controller('imports')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Post()
  @UseInterceptors(CsvBodyInterceptor)
  @ApiConsumes('text/csv')
  @ApiBody({ schema: { type: 'string' } })
  @RespondsWith(importReportSchema)
  importLibrary(
    @UserId() userId: string,
    @Query({ schema: importQuerySchema }) query: ImportQuery,
    @LocalDate() localDate: string,
    @TimeZone() timeZone: string,
    @Body() file: Buffer,
  ): Promise<ImportReport> {
    return this.imports.importLibrary(userId, file, {
      isDryRun: query.dry_run,
      localDate,
      timeZone,
    });
  }
}
