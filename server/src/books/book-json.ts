import type { SQL } from 'drizzle-orm';

import { buildJsonObject } from '../database/query-fragments.js';
import { books } from '../database/tables/books.js';
import type { Book, BookSummary } from './books.schemas.js';

const SUMMARY_COLUMNS = {
  id: books.id,
  title: books.title,
  authors: books.authors,
  categories: books.categories,
  is_fiction: books.is_fiction,
  cover_url: books.cover_url,
  page_count: books.page_count,
  published_year: books.published_year,
  avg_rating: books.avg_rating,
  ratings_count: books.ratings_count,
  is_rating_approximate: books.is_rating_approximate,
  info_link: books.info_link,
  accolades: books.accolades,
  series_name: books.series_name,
  series_index: books.series_index,
  owner_id: books.owner_id,
};

export const BOOK_SUMMARY_JSON: SQL<BookSummary> = buildJsonObject(SUMMARY_COLUMNS);

export const BOOK_JSON: SQL<Book> = buildJsonObject({
  ...SUMMARY_COLUMNS,
  description: books.description,
  isbn13: books.isbn13,
  is_box_set: books.is_box_set,
});
