import { describe, expect, it } from 'vitest';

import { selectSimilarBooks } from '../../src/recommendations/selection/similar-books.js';
import { startTestServer } from '../support/test-server.js';
import { type Audience, type BookFixture, buildCatalog, getIds } from './selection-fixtures.js';

const SOURCE = { id: 'source', authors: ['Venn'], categories: ['Gothic mystery', 'Mystery'] };

function listSimilarIds(books: BookFixture[], audiences?: Audience[]) {
  const catalog = buildCatalog(books, audiences);
  const sources = catalog.books.filter((book) => book.id === 'source');
  return getIds(sources.flatMap((source) => selectSimilarBooks(catalog, source)));
}

describe('selectSimilarBooks', () => {
  it('ranks by shared subjects, within the category', () => {
    const ids = listSimilarIds([
      SOURCE,
      { id: 'broad', categories: ['Mystery', 'Heist'] },
      { id: 'specific', categories: ['Gothic mystery', 'Mystery'] },
      { id: 'unrelated' },
      { id: 'memoir', authors: ['Venn'], categories: ['Memoir'] },
    ]);

    expect(ids).toEqual(['specific', 'broad']);
  });

  it('ranks a book that the same readers liked first', () => {
    const books = [
      SOURCE,
      { id: 'same-subjects', categories: SOURCE.categories },
      { id: 'neighbor' },
    ];

    expect(listSimilarIds(books, [[200, ['source', 'neighbor']]])).toEqual([
      'neighbor',
      'same-subjects',
    ]);
  });

  it("ranks a children's book below an adult book that is less alike", () => {
    const ids = listSimilarIds([
      SOURCE,
      { id: 'children', categories: [...SOURCE.categories, "Children's fiction"] },
      { id: 'adult', categories: [...SOURCE.categories, 'Heist', 'Art'] },
    ]);

    expect(ids).toEqual(['adult', 'children']);
  });

  it('offers the next volume, and no later one', () => {
    const volumes = ['source', 'second', 'third'].map((id, index) => ({
      id,
      series_name: 'Saga',
      series_index: index + 1,
    }));

    expect(listSimilarIds(volumes)).toEqual(['second']);
  });

  it('lists at most three books of one author', () => {
    const books = ['a', 'b', 'c', 'd'].map((id) => ({ ...SOURCE, id }));

    expect(listSimilarIds([SOURCE, ...books])).toEqual(['a', 'b', 'c']);
  });
});

const { guest, createReader, insertBooks } = await startTestServer();
const owner = await createReader();
await insertBooks([{ id: 'first' }, { id: 'second' }, { id: 'own', owner_id: owner.id }]);

describe('GET /books/:id/similar', () => {
  it('serves a guest', async () => {
    expect(getIds((await guest.get('/books/first/similar').expect(200)).body.items)).toEqual([
      'second',
    ]);
  });

  it("does not list the reader's own book", async () => {
    expect(getIds((await owner.api.get('/books/first/similar')).body.items)).toEqual(['second']);
  });

  it('finds an own book for its owner only', async () => {
    await owner.api.get('/books/own/similar').expect(200, { items: [] });
    await (await createReader()).api.get('/books/own/similar').expect(404);
  });
});
