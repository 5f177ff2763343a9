import { describe, expect, it } from 'vitest';

import { selectCards } from '../../src/burst/select-cards.js';
import { readSeedBooks } from '../../src/catalog/read-seed-books.js';
import { findBooks } from '../../src/recommendations/catalog-index/catalog-index.js';
import {
  buildCatalog,
  buildTestReader,
  type Catalog,
  getIds,
  type RecordFixtures,
} from '../recommendations/selection-fixtures.js';
import { buildBookRows } from '../recommendations/set-requests.js';
import { startTestServer, type TestReader } from '../support/test-server.js';

function dealCards(catalog: Catalog, records: RecordFixtures = {}, skippedIds: string[] = []) {
  return selectCards({
    catalog,
    reader: buildTestReader(catalog, records),
    category: 'fiction',
    skippedBooks: findBooks(catalog, skippedIds),
    dealtBooks: [],
  });
}

describe('without a similarity table', () => {
  const catalog = buildCatalog([
    ...buildBookRows('a-fantasy', 3, ['Fantasy']),
    ...buildBookRows('b-mystery', 3, ['Mystery']),
    ...buildBookRows('c-romance', 3, ['Romance']),
  ]);

  it('opens the bundled catalog with well-known books of many genres', async () => {
    const cards = dealCards(buildCatalog(await readSeedBooks()));

    expect(cards.filter((card) => (card.ratings_count ?? 0) >= 1_000_000)).toHaveLength(20);
    expect(new Set(cards.map((card) => card.subjects[0])).size).toBeGreaterThanOrEqual(12);
  });

  it('follows a loved book with its genre', () => {
    expect(dealCards(catalog, { 'c-romance-1': 'loved' })[0]?.id).toBe('c-romance-2');
  });

  it('moves away from a dismissed genre', () => {
    expect(
      getIds(dealCards(catalog, { 'a-fantasy-1': 'dismissed' }))
        .slice(-2)
        .sort(),
    ).toEqual(['a-fantasy-2', 'a-fantasy-3']);
  });

  it('moves away from a skipped genre', () => {
    expect(
      getIds(dealCards(catalog, {}, ['a-fantasy-1']))
        .slice(-2)
        .sort(),
    ).toEqual(['a-fantasy-2', 'a-fantasy-3']);
  });

  it('deals no box set or later volume, even after volume 1', () => {
    const volumes = [1, 2].map((series_index) => ({
      id: `volume-${series_index}`,
      series_name: 'Saga',
      series_index,
    }));
    const series = buildCatalog([...volumes, { id: 'box-set', is_box_set: true }, { id: 'other' }]);

    expect(getIds(dealCards(series, { 'volume-1': 'loved' }))).toEqual(['other']);
  });
});

describe('with a similarity table', () => {
  const catalog = buildCatalog(
    ['common-1', 'common-2', 'rare-1', 'rare-2'].map((id) => ({ id })),
    [
      [300, ['common-1', 'common-2']],
      [200, ['rare-1', 'rare-2']],
    ],
  );

  it.each([
    ['the most read book', {}, [], 'common-1'],
    ['what readers of an answered book read', { 'rare-1': 'read' }, [], 'rare-2'],
    ['what others read after a skip', {}, ['common-1'], 'rare-1'],
  ] as [string, RecordFixtures, string[], string][])(
    'deals %s',
    (_, records, skippedIds, expectedId) => {
      expect(dealCards(catalog, records, skippedIds)[0]?.id).toBe(expectedId);
    },
  );
});

const { createReader, insertBooks } = await startTestServer();
await insertBooks([
  ...buildBookRows('novel', 25, ['Fantasy']),
  ...buildBookRows('memoir', 4, ['Memoir']),
]);

describe('GET /burst', () => {
  async function getCardIds({ api }: TestReader, query: string) {
    return getIds((await api.get(`/burst?${query}`).expect(200)).body.items);
  }

  it('deals 20 cards', async () => {
    expect(await getCardIds(await createReader(), 'category=fiction')).toHaveLength(20);
  });

  it('omits books that have a record', async () => {
    const reader = await createReader();
    await reader.api.put('/history/memoir-1').send({ kind: 'read', source: 'burst' });
    await reader.api.put('/saved/memoir-2');
    await reader.api.put('/dismissed/memoir-3');

    expect(await getCardIds(reader, 'category=nonfiction')).toEqual(['memoir-4']);
  });

  it('omits skipped and excluded books, and ignores unknown ids', async () => {
    const query = 'category=nonfiction&skipped=memoir-1,unknown&excluded=memoir-2,memoir-3';

    expect(await getCardIds(await createReader(), query)).toEqual(['memoir-4']);
  });

  it('asks again about books recorded before a taste reset', async () => {
    const reader = await createReader();
    await reader.api.put('/history/memoir-1').send({ kind: 'read', source: 'burst' });
    await reader.api.delete('/taste');

    expect((await getCardIds(reader, 'category=nonfiction'))[0]).toBe('memoir-1');
  });
});
