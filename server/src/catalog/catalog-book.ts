import type { BookRow } from '../database/tables/books.js';

/** The columns of `books` that seeding and importing write. */
export type CatalogBook = Omit<
  BookRow,
  'owner_id' | 'fetched_at' | 'title_search_key' | 'author_search_key'
>;
