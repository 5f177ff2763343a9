import type { Book } from '@/api/generated/schema';

export function createBook(title: string, author: string, fields: Partial<Book> = {}): Book {
  const id = title.toLowerCase().replace(/\W+/g, '-');
  return {
    id,
    title,
    authors: [author],
    categories: ['Literary'],
    is_fiction: true,
    description: `A synopsis of ${title}.`,
    cover_url: null,
    page_count: 320,
    published_year: 1990,
    avg_rating: 4.2,
    ratings_count: 900,
    is_rating_approximate: false,
    isbn13: null,
    info_link: `https://example.com/${id}`,
    accolades: [],
    series_name: null,
    series_index: null,
    is_box_set: false,
    owner_id: null,
    ...fields,
  };
}

export function createBooks(count: number, prefix: string, fields: Partial<Book> = {}): Book[] {
  return Array.from({ length: count }, (_, index) =>
    createBook(`${prefix} ${index + 1}`, `${prefix} Author ${index + 1}`, fields),
  );
}

const NONFICTION = { is_fiction: false, categories: ['History'] };

export const REBECCA = createBook('Rebecca', 'Daphne du Maurier', { categories: ['Gothic'] });
export const DUNE = createBook('Dune', 'Frank Herbert', { series_name: 'Dune', series_index: 1 });
export const BELOVED = createBook('Beloved', 'Toni Morrison', { accolades: ['Pulitzer Prize'] });
export const EMMA = createBook('Emma', 'Jane Austen');
export const UNRATED_BOOK = createBook('Lolly Willowes', 'Sylvia Townsend Warner', {
  avg_rating: null,
  ratings_count: null,
});

/** The history of the default test reader. */
export const HISTORY_BOOKS = createBooks(5, 'Finished');

/** The fake API deals cards and fills slots in this order. */
export const CATALOG = [
  REBECCA,
  DUNE,
  BELOVED,
  EMMA,
  UNRATED_BOOK,
  ...createBooks(30, 'Novel'),
  createBook('Sapiens', 'Yuval Noah Harari', NONFICTION),
  createBook('Cosmos', 'Carl Sagan', NONFICTION),
  createBook('Hiroshima', 'John Hersey', NONFICTION),
  ...createBooks(30, 'Essay', NONFICTION),
  ...HISTORY_BOOKS,
];
