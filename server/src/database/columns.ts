import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** A `timestamptz` of millisecond precision, so that it round-trips through `Date` unchanged. */
export function defineTimestamp(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
