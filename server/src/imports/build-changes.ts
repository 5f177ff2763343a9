import { TZDate } from '@date-fns/tz';

import { applyWrite, type BookState, INITIAL_CLOCKS } from '../library/apply-write.js';
import type { ImportPlan } from './plan-import.js';

export const EMPTY_STATE: BookState = {
  records: { history: null, saved: null, dismissed: null },
  clocks: INITIAL_CLOCKS,
};

/** At noon, a date survives a change of the reader's zone by up to 12 hours. */
const POSITION_HOUR = 12;

export interface BookChange {
  bookId: string;
  previous: BookState;
  next: BookState;
}

/** Applies each row's records as writes made at `now`, positioned at their date added. */
export function buildChanges(
  rows: ImportPlan['rows'],
  statesByBookId: Map<string, BookState>,
  timeZone: string,
  now: Date,
): BookChange[] {
  const timesByDate = new Map<string, number>();
  function getPosition(addedOn: string | null, rowNumber: number): Date {
    let time = now.getTime();
    if (addedOn) {
      time = timesByDate.get(addedOn) ?? Math.min(time, getNoonTime(addedOn, timeZone));
      timesByDate.set(addedOn, time);
    }
    // Lists are newest first, so the offset keeps the file's order within a day. Page cursors
    // cannot express a time before 1970.
    return new Date(Math.max(0, time - rowNumber));
  }

  return rows.map(({ rowNumber, bookId, records }) => {
    const previous = statesByBookId.get(bookId) ?? EMPTY_STATE;
    const next = records.reduce((state, { addedOn, ...record }) => {
      const write = { action: 'put', source: 'import', book_id: bookId, ...record } as const;
      return applyWrite(state, { ...write, created_at: getPosition(addedOn, rowNumber) }, now);
    }, previous);
    return { bookId, previous, next };
  });
}

function getNoonTime(isoDate: string, timeZone: string): number {
  const date = new Date(isoDate);
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
  return new TZDate(year, month, day, POSITION_HOUR, timeZone).getTime();
}
