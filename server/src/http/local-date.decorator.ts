import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

import { createInputError } from './validation.pipe.js';

// Constructing a formatter costs far more than using one. Only valid zone names are cached.
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

/** Today's date, as YYYY-MM-DD, in the IANA zone of the `X-Time-Zone` header (default UTC). */
export const LocalDate = createParamDecorator((_: unknown, context: ExecutionContext): string => {
  const timeZone = context.switchToHttp().getRequest<Request>().header('X-Time-Zone') ?? 'UTC';
  return getFormatter(timeZone.toLowerCase()).format(new Date());
});

function getFormatter(timeZone: string): Intl.DateTimeFormat {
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
