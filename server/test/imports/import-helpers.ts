import { readFileSync } from 'node:fs';

import { stringify } from 'csv-stringify/sync';

import { LIST_NAMES } from '../../src/library/book-records.js';
import type { TestReader } from '../support/test-server.js';

type Api = TestReader['api'];

const DEFAULT_ROW = {
  'Book Id': '',
  Title: 'Title a',
  Author: 'Author a',
  'Additional Authors': '',
  ISBN: '',
  ISBN13: '',
  'My Rating': '0',
  'Number of Pages': '',
  'Year Published': '',
  'Original Publication Year': '',
  'Date Read': '',
  'Date Added': '',
  Bookshelves: '',
  'Exclusive Shelf': 'read',
};

export type CsvRow = Partial<typeof DEFAULT_ROW>;

/** Returns a Goodreads file. By default, a row marks the test book `a` as read. */
export function buildCsv(...rows: CsvRow[]) {
  return stringify(
    rows.map((row) => ({ ...DEFAULT_ROW, ...row })),
    { header: true, columns: Object.keys(DEFAULT_ROW) },
  );
}

export function readFixture(name: string) {
  return readFileSync(new URL(`fixtures/${name}.csv`, import.meta.url), 'utf8');
}

export function postImport(api: Api, file: string | Buffer, query = '') {
  return api.post(`/imports${query}`).type('text/csv').send(file);
}

/** Returns the items of all three lists, each with the name of its `list`. */
export async function listLibrary(api: Api) {
  const items = [];
  for (const list of LIST_NAMES) {
    const { body } = await api.get(`/${list}?limit=500`).expect(200);
    items.push(...body.items.map((item: object) => ({ ...item, list })));
  }
  return items;
}
