import { Controller, Get, NotImplementedException, Query } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';

import { UserId } from '../auth/session.decorator.js';
import { type ExportQuery, exportQuerySchema } from './exports.schemas.js';

@Controller('export')
export class ExportsController {
  @Get()
  @ApiProduces('text/csv', 'application/json')
  @ApiOkResponse({ schema: { type: 'string' } })
  exportData(
    @UserId() userId: string,
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
  ): Promise<string> {
    throw new NotImplementedException();
  }
}
