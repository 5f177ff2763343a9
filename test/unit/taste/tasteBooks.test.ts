import type { Book, BookRecords, HistoryEntry } from '@/api/generated/schema';
import {
  createTasteBars,
  filterTasteItems,
  listTasteItems,
  pickCoverBooks,
  type TasteItem,
} from '@/features/taste/tasteBooks';
import { NO_RECORDS } from '@/offline/libraryWrite';

import { BELOVED, createBook, DUNE, EMMA, REBECCA } from '../../support/books';
import { createHistoryItem, createRecord } from '../../support/records';

const SUBJECT_SCOPE = { category: 'fiction', kind: 'subject' } as const;

function createEntry(book: Book, records: Partial<BookRecords>) {
  return { book, ...NO_RECORDS, ...records };
}

function createReadEntry(book: Book, fields: Partial<HistoryEntry> = {}) {
  return createEntry(book, { history: createHistoryItem(book, fields).record });
}

function listLabels(items: TasteItem[]) {
  return items.map(({ book, list }) => `${book.id} ${list}`);
}

test('read books come first, best liked first, then saved and dismissed books', () => {
  const entries = [
    createEntry(REBECCA, { dismissed: createRecord(REBECCA) }),
    createEntry(BELOVED, { saved: createRecord(BELOVED) }),
    createReadEntry(EMMA, { rating: 5 }),
    createReadEntry(DUNE, { kind: 'loved' }),
  ];

  expect(listLabels(listTasteItems(entries, null))).toEqual([
    'dune history',
    'emma history',
    'beloved saved',
    'rebecca dismissed',
  ]);
});

test('a book that is both saved and read is listed once', () => {
  const entry = { ...createReadEntry(DUNE), saved: createRecord(DUNE) };

  expect(listLabels(listTasteItems([entry], null))).toEqual(['dune history']);
});

test('only records changed after the reset count', () => {
  const laterTime = '2026-03-01T00:00:00.000Z';
  const entries = [
    createReadEntry(EMMA),
    createReadEntry(BELOVED, { changed_at: laterTime }),
    { ...createReadEntry(DUNE), saved: createRecord(DUNE, laterTime) },
  ];

  expect(listLabels(listTasteItems(entries, '2026-02-01T00:00:00.000Z'))).toEqual([
    'beloved history',
    'dune saved',
  ]);
});

test.each([
  ['fiction', ['diary history', 'novel history']],
  ['nonfiction', ['diary history']],
] as const)('an own book of unknown category counts for its author in %s', (category, expected) => {
  const books = [
    createBook('Diary', 'Example Author', { is_fiction: null }),
    createBook('Novel', 'Example Author'),
  ];
  const items = listTasteItems(
    books.map((book) => createReadEntry(book)),
    null,
  );

  const matches = filterTasteItems(items, { category, kind: 'author', name: 'Example Author' });

  expect(listLabels(matches)).toEqual(expected);
});

test('bars are relative to the strongest weight and omit negative weights', () => {
  const weights = [
    { name: 'Literary', weight: 4 },
    { name: 'Gothic', weight: 1 },
    { name: 'Horror', weight: -1.5 },
  ];

  const bars = createTasteBars(weights, [], SUBJECT_SCOPE);

  expect(bars.map(({ tasteKey, strength }) => [tasteKey.name, strength])).toEqual([
    ['Literary', 1],
    ['Gothic', 0.25],
  ]);
});

test('bars that share their best book show different covers', () => {
  const categories = ['Gothic', 'Mystery'];
  const entries = ['First', 'Second'].map((title) =>
    createReadEntry(createBook(title, 'Example Author', { categories })),
  );
  const weights = categories.map((name) => ({ name, weight: 2 }));

  const bars = createTasteBars(weights, listTasteItems(entries, null), SUBJECT_SCOPE);

  expect(pickCoverBooks(bars).map((book) => book?.id)).toEqual(['first', 'second']);
});
