import { Controller, Get, Query, StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';

import { UserId } from '../auth/session.decorator.js';
import { LocalDate, TimeZone } from '../http/local-date.decorator.js';
import { type ExportQuery, exportQuerySchema } from './exports.schemas.js';
import { ExportsService } from './exports.service.js';

const MEDIA_TYPES = { csv: 'text/csv', json: 'application/json' };

@Controller('export')
export class ExportsController {
  constructor(private readonly exports: ExportsService) {}

  @Get()
  @ApiProduces(MEDIA_TYPES.csv, MEDIA_TYPES.json)
  @ApiOkResponse({ schema: { type: 'string' } })
  async exportData(
    @UserId() userId: string,
    @Query({ schema: exportQuerySchema }) { format }: ExportQuery,
    @LocalDate() localDate: string,
    @TimeZone() timeZone: string,
  ): Promise<StreamableFile> {
    const content =
      format === 'csv'
        ? await this.exports.exportCsv(userId, timeZone)
        : await this.exports.exportJson(userId);
    return new StreamableFile(Buffer.from(content), {
      type: `${MEDIA_TYPES[format]}; charset=utf-8`,
      disposition: `attachment; filename="tercet-${localDate}.${format}"`,
    });
  }
}
