import type { BookRecords, HistoryEntry, LibraryRecord, ListName } from './book-records.js';
import type { HistoryWrite, RecordWrite, RemovalQuery } from './library.schemas.js';

/**
 * A book's state is six independent last-write-wins registers. A write assigns some of them, and
 * each accepts the assignment unless it holds a later one. The outcome therefore does not depend
 * on the order in which devices deliver their writes.
 */
const REGISTERS = ['history', 'kind', 'rating', 'finished_on', 'saved', 'dismissed'] as const;

type Register = (typeof REGISTERS)[number];

type RecordClocks = Record<Register, Date | null>;

export interface BookState {
  records: BookRecords;
  clocks: RecordClocks;
}

export type LibraryWrite = { book_id: string } & (
  | ({ action: 'put'; list: 'history' } & HistoryWrite)
  | ({ action: 'put'; list: 'saved' | 'dismissed' } & RecordWrite)
  | ({ action: 'delete'; list: ListName } & RemovalQuery)
);

export const INITIAL_CLOCKS: RecordClocks = {
  history: null,
  kind: null,
  rating: null,
  finished_on: null,
  saved: null,
  dismissed: null,
};

/** Returns the state after `write`. A record that the write leaves unchanged keeps its identity. */
export function applyWrite(state: BookState, write: LibraryWrite, now: Date): BookState {
  const changedAt = resolveChangeTime(write, state.clocks, now);
  const accepted = getAssignedRegisters(write).filter((register) => {
    const clock = state.clocks[register];
    return clock === null || clock <= changedAt;
  });

  const clocks = { ...state.clocks };
  for (const register of accepted) {
    clocks[register] = changedAt;
  }

  const { history, saved, dismissed } = state.records;
  const records = {
    history: updateHistory(history, write, accepted, changedAt),
    saved: accepted.includes('saved') ? updateRecord('saved', saved, write, changedAt) : saved,
    dismissed: accepted.includes('dismissed')
      ? updateRecord('dismissed', dismissed, write, changedAt)
      : dismissed,
  };
  return { records, clocks };
}

/** A missing or future `changed_at` becomes server time, later than every write applied so far. */
function resolveChangeTime(write: LibraryWrite, clocks: RecordClocks, now: Date): Date {
  if (write.changed_at && write.changed_at <= now) {
    return write.changed_at;
  }
  const clockTimes = REGISTERS.map((register) => (clocks[register]?.getTime() ?? 0) + 1);
  return new Date(Math.max(now.getTime(), ...clockTimes));
}

function getAssignedRegisters(write: LibraryWrite): Register[] {
  if (write.action === 'delete') {
    return write.list === 'history' ? ['history', 'kind', 'rating', 'finished_on'] : [write.list];
  }
  if (write.list !== 'history') {
    // Saving deletes the dismissal, and dismissing deletes the save.
    return ['saved', 'dismissed'];
  }
  const isAssigned: Record<Register, boolean> = {
    history: true,
    kind: write.kind === 'loved' || !write.keep_loved,
    rating: write.rating !== undefined,
    finished_on: write.finished_on !== undefined,
    saved: false,
    dismissed: true,
  };
  return REGISTERS.filter((register) => isAssigned[register]);
}

function updateRecord(
  list: ListName,
  record: LibraryRecord | null,
  write: LibraryWrite,
  changedAt: Date,
): LibraryRecord | null {
  return write.action === 'put' && write.list === list
    ? createRecord(record, write, changedAt)
    : null;
}

function createRecord(
  previous: LibraryRecord | null,
  write: RecordWrite & { book_id: string },
  changedAt: Date,
): LibraryRecord {
  const createdAt = write.created_at ?? previous?.created_at ?? changedAt;
  return {
    book_id: write.book_id,
    created_at: createdAt < changedAt ? createdAt : changedAt,
    changed_at: changedAt,
  };
}

function updateHistory(
  entry: HistoryEntry | null,
  write: LibraryWrite,
  accepted: Register[],
  changedAt: Date,
): HistoryEntry | null {
  if (write.list !== 'history') {
    return entry;
  }
  const put = write.action === 'put' ? write : null;
  const fields = {
    kind: (accepted.includes('kind') ? put : entry)?.kind ?? 'read',
    rating: (accepted.includes('rating') ? put : entry)?.rating ?? null,
    finished_on: (accepted.includes('finished_on') ? put : entry)?.finished_on ?? null,
  };
  if (!accepted.includes('history')) {
    return entry && { ...entry, ...fields };
  }
  return put && { ...createRecord(entry, put, changedAt), source: put.source, ...fields };
}
