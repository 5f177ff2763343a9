import type { Category } from '../../src/books/category.js';
import { deriveIsFiction } from '../../src/books/subjects.js';
import { buildCatalogIndex } from '../../src/recommendations/catalog-index/build-catalog-index.js';
import type { IndexableBook } from '../../src/recommendations/catalog-index/catalog-index.js';
import { pickBooks } from '../../src/recommendations/selection/pick-books.js';
import { buildReader, type RecordKind } from '../../src/recommendations/selection/reader.js';
import { type Slot, SLOTS } from '../../src/recommendations/slot.js';
import { computeNeighbors } from '../../src/similarity/compute-neighbors.js';
import { computeVectors } from '../../src/taste/taste-weights.js';

export type BookFixture = Partial<IndexableBook> & { id: string };

/** Maps book ids to a kind of record, or to the rating of a read book. */
export type RecordFixtures = Record<string, RecordKind | number>;

/** `readerCount` readers who each liked exactly `bookIds`. */
export type Audience = [readerCount: number, bookIds: string[]];

export function buildCatalog(fixtures: BookFixture[], audiences: Audience[] = []) {
  const books = fixtures.map((fixture): IndexableBook => {
    const categories = fixture.categories ?? ['Fantasy'];
    return {
      title: fixture.id,
      authors: [`Author of ${fixture.id}`],
      categories,
      is_fiction: deriveIsFiction(categories),
      published_year: 2000,
      avg_rating: 4,
      ratings_count: 5000,
      is_rating_approximate: false,
      accolades: [],
      series_name: null,
      series_index: null,
      is_box_set: false,
      ...fixture,
    };
  });
  const histories = audiences.flatMap(([readerCount, bookIds]) => {
    const likedBooks = books.filter((book) => bookIds.includes(book.id));
    return Array.from({ length: readerCount }, () => ({ likedBooks, readBooks: likedBooks }));
  });
  return buildCatalogIndex(books, computeNeighbors(histories));
}

export type Catalog = ReturnType<typeof buildCatalog>;

export function buildTestReader(catalog: Catalog, records: RecordFixtures) {
  return buildReader(
    catalog,
    Object.entries(records).map(([id, record]) => ({
      kind: typeof record === 'number' ? 'read' : record,
      rating: typeof record === 'number' ? record : null,
      is_after_reset: true,
      book_ids: [id],
    })),
  );
}

interface SetOptions {
  category?: Category;
  slots?: readonly Slot[];
  shownIds?: string[];
}

export function pickSet(
  catalog: Catalog,
  records: RecordFixtures,
  { category = 'fiction', slots = SLOTS, shownIds = [] }: SetOptions = {},
) {
  const reader = buildTestReader(catalog, records);
  return pickBooks({
    catalog,
    reader,
    vectors: computeVectors(reader.signals),
    category,
    slots,
    shownBooks: catalog.books.filter((book) => shownIds.includes(book.id)),
    keptBooks: [],
  });
}

export function getIds(books: readonly { id: string }[]) {
  return books.map((book) => book.id);
}
