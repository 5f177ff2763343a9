import type { Category } from './generated/schema';

export const queryKeys = {
  profile: ['profile'],
  library: ['library'],
  confirmedWrites: ['confirmedWrites'],
  taste: ['taste'],
  product: ['product'],
  activeSets: ['activeSet'],
  activeSet: (category: Category) => ['activeSet', category] as const,
  books: ['book'],
  book: (bookId: string) => ['book', bookId] as const,
  similarBookLists: ['similarBooks'],
  similarBooks: (bookId: string) => ['similarBooks', bookId] as const,
  searches: ['search'],
  search: (query: string, by: string) => ['search', by, query] as const,
  burst: (query: Record<string, string>) => ['burst', query] as const,
} as const;
