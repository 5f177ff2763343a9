import { STATUS_CODES } from 'node:http';

import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';

import { isDatabaseOutage } from '../database/database-errors.js';
import { ApiError } from './api-error.js';

/** The shape of the errors that Express's body parsers throw. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

/** Gives every error response the body `{code, message}`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const exception = this.toHttpException(error);
    const status = exception.getStatus();
    host
      .switchToHttp()
      .getResponse<Response>()
      .status(status)
      .json({ code: exception.errorCode ?? getDefaultCode(status), message: exception.message });
  }

  private toHttpException(error: unknown): HttpException {
    if (error instanceof HttpException) {
      return error;
    }
    const clientError = clientErrorSchema.safeParse(error).data;
    if (clientError) {
      return new HttpException(clientError.message, clientError.status);
    }
    this.logger.error(error);
    if (isDatabaseOutage(error)) {
      return new ApiError(
        HttpStatus.SERVICE_UNAVAILABLE,
        'database_unavailable',
        'The database did not answer',
      );
    }
    return new HttpException('Internal server error', HttpStatus.INTERNAL_SERVER_ERROR);
  }
}

function getDefaultCode(status: number): string {
  return (STATUS_CODES[status] ?? 'error').toLowerCase().replaceAll(' ', '_');
}
