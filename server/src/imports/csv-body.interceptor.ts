import { promisify } from 'node:util';

import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import express, { type Request, type Response } from 'express';
import type { Observable } from 'rxjs';

import { createFileLimitError } from './import-errors.js';

const MAX_FILE_SIZE = '10 MB';

const readBody = promisify(express.raw({ type: 'text/csv', limit: MAX_FILE_SIZE }));

/**
 * Sets the request body to the bytes of a `text/csv` upload. Interceptors run after guards, unlike
 * middleware, so the server never buffers the file of an unauthenticated client.
 */
@Injectable()
export class CsvBodyInterceptor implements NestInterceptor {
  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const request = context.switchToHttp().getRequest<Request>();
    if (request.is('text/csv') === false) {
      throw new UnsupportedMediaTypeException('Content-Type: Expected text/csv');
    }
    try {
      await readBody(request, context.switchToHttp().getResponse<Response>());
    } catch (error) {
      throw isSizeError(error) ? createFileLimitError(MAX_FILE_SIZE) : error;
    }
    request.body ??= Buffer.alloc(0);
    return next.handle();
  }
}

function isSizeError(error: unknown): boolean {
  return error instanceof Error && 'type' in error && error.type === 'entity.too.large';
}
