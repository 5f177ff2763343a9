import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getCoverDesign, type CoverBook } from '@/components/cover/coverDesign';
import { ILLUSTRATION_BOOKS } from '@/components/cover/illustrationBooks';

const SEED_DIRECTORY = path.resolve(__dirname, '../../../server/seed/books');

const catalog = readdirSync(SEED_DIRECTORY)
  .flatMap((name) => readFileSync(path.join(SEED_DIRECTORY, name), 'utf8').trim().split('\n'))
  .map((line) => JSON.parse(line) as CoverBook);

test.each(Object.values(ILLUSTRATION_BOOKS))('$title has its bundled catalog cover', (book) => {
  const catalogBook = catalog.find(({ title }) => title === book.title)!;
  expect(getCoverDesign(book)).toEqual(getCoverDesign(catalogBook));
});
