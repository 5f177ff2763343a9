import { format } from 'date-fns/format';

import { groupByMonth, type BookItem } from '@/features/library/groupByMonth';

import { BELOVED, DUNE, EMMA } from '../../support/books';
import { createHistoryItem, createRecord } from '../../support/records';

function listGroups(items: BookItem[]) {
  return groupByMonth(items).map((group) => [
    format(group.date, 'yyyy-MM'),
    group.items.map(({ book }) => book.id),
  ]);
}

test('a read book is filed under its finish date, else under the date it was added', () => {
  const items = [
    createHistoryItem(DUNE, { created_at: '2026-05-20T12:00:00.000Z', finished_on: '2019-02-10' }),
    createHistoryItem(EMMA, { created_at: '2026-05-15T12:00:00.000Z' }),
    createHistoryItem(BELOVED, { finished_on: '2026-05-25' }),
  ];

  expect(listGroups(items)).toEqual([
    ['2026-05', ['beloved', 'emma']],
    ['2019-02', ['dune']],
  ]);
});

test('a finish date on the first or last day of a month stays in that month', () => {
  const items = [
    createHistoryItem(DUNE, { finished_on: '2025-12-31' }),
    createHistoryItem(EMMA, { finished_on: '2026-01-01' }),
  ];

  expect(listGroups(items)).toEqual([
    ['2026-01', ['emma']],
    ['2025-12', ['dune']],
  ]);
});

test('the same month of two years makes two groups', () => {
  const items = [
    { book: DUNE, record: createRecord(DUNE, '2026-05-15T12:00:00.000Z') },
    { book: EMMA, record: createRecord(EMMA, '2025-05-15T12:00:00.000Z') },
  ];

  expect(listGroups(items)).toEqual([
    ['2026-05', ['dune']],
    ['2025-05', ['emma']],
  ]);
});

test('books of the same day keep their order', () => {
  const items = [EMMA, BELOVED, DUNE].map((book) =>
    createHistoryItem(book, { finished_on: '2026-05-15' }),
  );

  expect(listGroups(items)).toEqual([['2026-05', ['emma', 'beloved', 'dune']]]);
});
