import type { BookSummary } from '@/api/generated/schema';
import { formatCount } from '@/lib/formatCount';
import { formatYear } from '@/lib/formatYear';

/** "2020 · 245 pages"; empty when neither is known. */
export function formatPublication({ published_year, page_count }: BookSummary): string {
  return [
    published_year && formatYear(published_year),
    page_count && formatCount(page_count, 'page'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatSeriesPosition({ series_name, series_index }: BookSummary): string | null {
  if (!series_name) return null;
  return series_index === null ? series_name : `${series_name}, book ${series_index}`;
}

/** "900 ratings", "4.5K ratings", "1.2M ratings". Hermes on iOS has no compact notation. */
export function formatRatingCount(count: number): string {
  if (count < 1000) return formatCount(count, 'rating');
  const [value, suffix] = count < 999_500 ? [count / 1000, 'K'] : [count / 1_000_000, 'M'];
  return `${Number(value.toFixed(value < 10 ? 1 : 0))}${suffix} ratings`;
}
