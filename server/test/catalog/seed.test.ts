import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { getAuthorKey, getTitleKey } from '../../src/books/book-text.js';
import {
  deriveIsFiction,
  isFictionGenre,
  isForYoungReaders,
  isNonfictionGenre,
} from '../../src/books/subjects.js';
import { WorkIndex } from '../../src/books/work-index.js';
import type { CatalogBook } from '../../src/catalog/catalog-book.js';
import { readSeedBooks } from '../../src/catalog/read-seed-books.js';
import { seedCatalog } from '../../src/catalog/seed-catalog.js';
import { createTemporaryDirectory } from '../support/catalog-fixtures.js';
import { createTestDatabase } from '../support/test-database.js';

const books = await readSeedBooks();

const MAJOR_GENRES = [
  'Literary fiction',
  'Classics',
  'Contemporary fiction',
  'Historical fiction',
  'Mystery',
  'Crime fiction',
  'Thriller',
  'Horror',
  'Fantasy',
  'Science fiction',
  'Romance',
  'Young adult',
  "Children's fiction",
  'Graphic novel',
  'In translation',
  'Memoir',
  'Biography',
  'Essays',
  'History',
  'Politics',
  'True crime',
  'Business',
  'Economics',
  'Self-help',
  'Psychology',
  'Philosophy',
  'Popular science',
  'Nature writing',
  'Travel',
];

function findIds(predicate: (book: CatalogBook) => boolean) {
  return books.filter(predicate).map((book) => book.id);
}

/** Returns the `values` whose key an earlier value has. */
function findRepeats(values: Iterable<string>, getKey: (value: string) => string) {
  const keys = [...values].map(getKey);
  return [...values].filter((value, index) => keys.indexOf(getKey(value)) < index);
}

describe('the bundled catalog', () => {
  it.each<[number, string, (book: CatalogBook) => boolean]>([
    [1000, 'fiction books', (book) => book.is_fiction === true],
    [500, 'non-fiction books', (book) => book.is_fiction === false],
    [250, 'books published after 2017', (book) => (book.published_year ?? 0) > 2017],
    [400, 'books with accolades', (book) => book.accolades.length > 0],
  ])('has at least %i %s', (minimum, _, predicate) => {
    expect(findIds(predicate).length).toBeGreaterThanOrEqual(minimum);
  });

  it('has at least 25 books of each major genre', () => {
    const countBooks = (genre: string) => findIds((book) => book.categories.includes(genre)).length;
    expect(MAJOR_GENRES.filter((genre) => countBooks(genre) < 25)).toEqual([]);
  });

  it('has no work twice', () => {
    const index = new WorkIndex(books);
    expect(findIds((book) => index.findMatches(book).length > 1)).toEqual([]);
  });

  it('repeats no synopsis', () => {
    expect(
      findRepeats(
        books.map((book) => book.description ?? ''),
        getTitleKey,
      ),
    ).toEqual([]);
  });

  it('spells each author one way', () => {
    expect(findRepeats(new Set(books.flatMap((book) => book.authors)), getAuthorKey)).toEqual([]);
  });

  it('gives each book fiction genres or non-fiction genres, not both', () => {
    expect(
      findIds(
        ({ categories }) => categories.some(isFictionGenre) === categories.some(isNonfictionGenre),
      ),
    ).toEqual([]);
  });

  it('gives books for young readers none of the broadest adult genres', () => {
    const adultGenres = ['Contemporary fiction', 'Love story', 'Romance', 'Thriller'];
    expect(
      findIds(
        ({ categories }) =>
          isForYoungReaders(categories) && categories.some((name) => adultGenres.includes(name)),
      ),
    ).toEqual([]);
  });

  it('has each earlier volume of a series exactly once', () => {
    const hasGap = ({ series_name, series_index }: CatalogBook) => {
      const previousIndex = Math.ceil(series_index ?? 0) - 1;
      const isPrevious = (book: CatalogBook) =>
        book.series_name === series_name && book.series_index === previousIndex;
      return previousIndex >= 1 && findIds(isPrevious).length !== 1;
    };
    expect(findIds(hasGap)).toEqual([]);
  });

  it('flags exactly its rated books as approximate', () => {
    expect(findIds((book) => book.is_rating_approximate !== (book.avg_rating !== null))).toEqual(
      [],
    );
  });

  it('is written once, however often it is seeded', async () => {
    const testDatabase = await createTestDatabase();
    onTestFinished(() => testDatabase.drop());
    expect(await seedCatalog(testDatabase.database)).toMatchObject({ addedCount: books.length });
    expect(await seedCatalog(testDatabase.database)).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
    });
  });
});

describe('a seed file', async () => {
  const text = await readFile(new URL('../../seed/books/classics.jsonl', import.meta.url), 'utf8');
  const record = JSON.parse(text.slice(0, text.indexOf('\n')));

  async function readWithSecondRecord(fields: object) {
    const directory = await createTemporaryDirectory();
    const records = [
      { ...record, id: 'first' },
      { ...record, id: 'second', ...fields },
    ];
    await writeFile(
      join(directory, 'genre.jsonl'),
      records.map((item) => JSON.stringify(item)).join('\n'),
    );
    return readSeedBooks(directory);
  }

  it('may give a cover and an ISBN', async () => {
    const fields = { cover_url: 'https://example.com/cover.jpg', isbn13: '9780000000002' };
    expect((await readWithSecondRecord(fields))[1]).toMatchObject(fields);
  });

  it.each([
    [{ id: 'first' }, 'The id first is used twice'],
    [{ categories: ['Mystery', 'Family', 'Pirates'] }, 'Unknown subject Pirates'],
    [{ description: 'Too short.' }, 'Expected 35 to 60 words'],
    [{ series_name: 'Tides', series_index: null }, 'must both be set'],
    [{ accolades: ['Hugo Award'] }, 'Award name, year'],
  ])('is refused, with the line, for %j', async (fields, message) => {
    await expect(readWithSecondRecord(fields)).rejects.toThrow(
      new RegExp(`genre.jsonl:2: .*${message}`),
    );
  });
});

describe('deriveIsFiction', () => {
  it.each([
    ['Fiction / Sea stories', true],
    ['Gothic mystery', true],
    ['Nonfiction', false],
    ['Non-fiction', false],
    ['True crime', false],
  ])('decides whether %s is fiction', (category, expected) => {
    expect(deriveIsFiction([category])).toBe(expected);
  });
});
