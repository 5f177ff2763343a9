import { open } from 'node:fs/promises';
import { join } from 'node:path';

import { WorkIndex } from '../books/work-index.js';
import { readBooksCsv } from '../catalog/goodbooks/read-books-csv.js';
import { createSourceError } from '../catalog/source-error.js';
import type { BookRow } from '../database/tables/books.js';
import { type History, MIN_LIKED_RATING, resolveHistory } from './history.js';

const HEADER = 'user_id,book_id,rating';
const ROW_PATTERN = /^(\d+),(\d+),([1-5])$/;

/** One reader's rows of ratings.csv, as parallel arrays. */
export interface DatasetReader {
  userId: number;
  bookIds: number[];
  ratings: number[];
}

export type BookIdentifiers = Pick<
  BookRow,
  'goodreads_id' | 'title' | 'alternative_titles' | 'authors'
>;

/** Reads ratings.csv of a goodbooks-10k `directory`. */
export async function readDatasetReaders(
  directory: string,
  onProgress?: (ratingCount: number) => void,
): Promise<DatasetReader[]> {
  const path = join(directory, 'ratings.csv');
  const readersById = new Map<number, DatasetReader>();
  let lineNumber = 0;
  try {
    for await (const line of (await open(path)).readLines()) {
      lineNumber += 1;
      if (lineNumber > 1) {
        addRating(readersById, line);
        onProgress?.(lineNumber - 1);
      } else if (line !== HEADER) {
        throw new Error(`Expected the header ${HEADER}`);
      }
    }
  } catch (error) {
    throw createSourceError(lineNumber > 0 ? `${path}:${lineNumber}` : path, error);
  }
  if (readersById.size === 0) {
    throw createSourceError(path, 'The file has no ratings');
  }
  return [...readersById.values()];
}

function addRating(readersById: Map<number, DatasetReader>, line: string): void {
  const fields = ROW_PATTERN.exec(line);
  if (!fields) {
    throw new Error('Expected two integer ids and a rating from 1 to 5');
  }
  const userId = Number(fields[1]);
  const reader = readersById.get(userId) ?? { userId, bookIds: [], ratings: [] };
  reader.bookIds.push(Number(fields[2]));
  reader.ratings.push(Number(fields[3]));
  readersById.set(userId, reader);
}

/**
 * Maps the dataset's `book_id` to one of `books`: by `goodreads_id`, or by title and author, so
 * that the ratings also serve a catalog into which the dataset was never imported.
 */
export async function matchDatasetBooks<Book extends BookIdentifiers>(
  directory: string,
  books: readonly Book[],
): Promise<Map<number, Book>> {
  const booksByGoodreadsId = new Map(books.map((book) => [book.goodreads_id, book]));
  const works = new WorkIndex(books.filter((book) => book.goodreads_id === null));
  const booksByDatasetId = new Map<number, Book>();
  for (const row of await readBooksCsv(join(directory, 'books.csv'))) {
    const book =
      booksByGoodreadsId.get(row.goodreads_book_id) ??
      works.findMatches({ title: row.title, authors: row.authors.split(', ') })[0]?.work;
    if (book) {
      booksByDatasetId.set(row.book_id, book);
    }
  }
  return booksByDatasetId;
}

export function buildDatasetHistory<Book>(
  { bookIds, ratings }: DatasetReader,
  booksByDatasetId: ReadonlyMap<number, Book>,
): History<Book> {
  const likedIds = bookIds.filter((_bookId, index) => (ratings[index] ?? 0) >= MIN_LIKED_RATING);
  return resolveHistory({ readBooks: bookIds, likedBooks: likedIds }, booksByDatasetId);
}
