import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The date in the device's time zone, as YYYY-MM-DD. */
export function getToday(): string {
  return format(new Date(), 'yyyy-MM-dd');
}

/** Formats YYYY-MM-DD as "Jan 8, 2027". */
export function formatCalendarDate(date: string): string {
  return format(parseISO(date), 'MMM d, yyyy');
}
