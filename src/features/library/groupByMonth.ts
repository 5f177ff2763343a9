import type { BookRecords, BookSummary } from '@/api/generated/schema';
import type { ListName } from '@/offline/libraryWrite';

type ListRecord = NonNullable<BookRecords[ListName]>;

export interface BookItem {
  book: BookSummary;
  record: ListRecord;
}

interface MonthGroup {
  /** The date of the group's first item. */
  date: Date;
  items: BookItem[];
}

export function getFinishDate(record: ListRecord): string | null {
  return 'finished_on' in record ? record.finished_on : null;
}

/** The finish date if there is one, else the time when the record was created. */
export function getRecordDate(record: ListRecord): Date {
  const finishDate = getFinishDate(record);
  // A date without a time parses as UTC, which is the previous day west of Greenwich.
  return new Date(finishDate ? `${finishDate}T12:00` : record.created_at);
}

/** Groups by local month, latest day first. Items of the same day keep their order. */
export function groupByMonth(items: readonly BookItem[]): MonthGroup[] {
  const datedItems = items.map((item, index) => {
    const date = getRecordDate(item.record);
    const monthIndex = date.getFullYear() * 12 + date.getMonth();
    return { item, index, date, monthIndex, day: date.getDate() };
  });
  datedItems.sort((a, b) => b.monthIndex - a.monthIndex || b.day - a.day || a.index - b.index);

  const groups = new Map<number, MonthGroup>();
  for (const { item, date, monthIndex } of datedItems) {
    const group = groups.get(monthIndex) ?? { date, items: [] };
    group.items.push(item);
    groups.set(monthIndex, group);
  }
  return [...groups.values()];
}
