import type { BookSummary, RecommendationSet } from '@/api/generated/schema';
import { formatAuthors } from '@/lib/formatAuthors';

/** One line: "title by author", then the catalog link if the book has one. */
export function formatBookShareText({ title, authors, info_link }: BookSummary): string {
  const credit = authors.length > 0 ? `${title} by ${formatAuthors(authors)}` : title;
  return info_link ? `${credit} ${info_link}` : credit;
}

export function formatSetShareText(set: Pick<RecommendationSet, 'items'>): string {
  return set.items.map(({ book }) => formatBookShareText(book)).join('\n');
}
