import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

import { createInputError } from './validation.pipe.js';

// Constructing a formatter costs far more than using one. Only valid zone names are cached.
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

/** The IANA zone of the `X-Time-Zone` header (default UTC). */
export const TimeZone = createParamDecorator(
  (_: unknown, context: ExecutionContext): string =>
    getFormatter(context).resolvedOptions().timeZone,
);

/** Today's date, as YYYY-MM-DD, in the request's time zone. */
export const LocalDate = createParamDecorator((_: unknown, context: ExecutionContext): string =>
  getFormatter(context).format(new Date()),
);

function getFormatter(context: ExecutionContext): Intl.DateTimeFormat {
  const request = context.switchToHttp().getRequest<Request>();
  const timeZone = (request.header('X-Time-Zone') ?? 'UTC').toLowerCase();
  const formatter = formattersByZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    // The Swedish short date format is ISO 8601.
    return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short' });
  } catch {
    throw createInputError('X-Time-Zone: Expected an IANA time zone name');
  }
}
