import type { LoggerService } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import type { Level, Logger } from 'pino';

import { describeQueryError } from '../database/database-errors.js';

/** Sends the entries of Nest's `Logger` to pino. */
export function createNestLogger(logger: Logger): LoggerService {
  function createWriter(level: Level): LoggerService['log'] {
    return (message: unknown, ...parameters: unknown[]) => {
      logger[level]({ context: parameters.at(-1) }, formatMessage(message));
    };
  }
  return { log: createWriter('info'), warn: createWriter('warn'), error: createWriter('error') };
}

// An error's other properties are left out, because they can hold a request's data.
function formatMessage(message: unknown): string {
  if (message instanceof DrizzleQueryError) {
    return describeQueryError(message);
  }
  return message instanceof Error ? (message.stack ?? message.message) : String(message);
}
