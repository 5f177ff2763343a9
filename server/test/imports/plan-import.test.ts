import { expect, it } from 'vitest';

import { BookMatcher } from '../../src/imports/matching/book-matcher.js';
import { parseLibrary } from '../../src/imports/parsing/parse-library.js';
import { planImport } from '../../src/imports/plan-import.js';
import { buildCsv } from './import-helpers.js';

it('skips the rows that exceed the limit of own books', () => {
  const parsed = parseLibrary(Buffer.from(buildCsv({ Title: 'A' }, { Title: 'B' })), '2026-01-01');
  const ownBookIds = new Set(Array.from({ length: 49_999 }, (_, index) => `own-${index}`));
  const library = { userId: 'reader', statesByBookId: new Map(), ownBookIds };

  const { report } = planImport(parsed, new BookMatcher([]), library);

  expect(report).toMatchObject({
    added: [{ title: 'A' }],
    skipped: [{ title: 'B', reason: 'You’ve reached the limit of 50,000 books of your own.' }],
  });
});
