import { describe, expect, it } from 'vitest';

import type { CatalogBook } from '../../src/catalog/catalog-book.js';
import { mergeCatalog } from '../../src/catalog/merge-catalog.js';
import { buildBundledBook } from '../support/catalog-fixtures.js';

type Fields = Partial<CatalogBook>;

function buildImportedBook(book: Fields) {
  return buildBundledBook({ id: 'goodreads-1', goodreads_id: '1', published_year: 2003, ...book });
}

function mergeIds(...importedBooks: Fields[]) {
  return mergeCatalog([buildBundledBook()], importedBooks.map(buildImportedBook)).map(
    ({ id }) => id,
  );
}

describe('matching', () => {
  it.each<Fields>([
    { title: 'salt orchard' },
    { title: 'The Salt Orchard: A Novel' },
    { title: 'The Salt Orchard, or the Ebb' },
    { title: 'The Salt Orchard and Other Stories' },
    { title: 'Brine', alternative_titles: ['The Salt Orchard'] },
    { title: 'The Salt Orchards', published_year: 2001 },
    { authors: ['Māra Venn'] },
    { authors: ['M. J. Venn'] },
    { authors: ['Venn Mara'] },
    { authors: ['Ivo Holt', 'Mara Venn Jr.'] },
  ])('merges %j', (book) => {
    expect(mergeIds(book)).toEqual(['salt-orchard-venn']);
  });

  it.each<Fields>([
    { authors: ['Ivo Holt'] },
    { authors: ['Ivo Venn'] },
    { title: 'The Salt Orchard: The Graphic Novel', published_year: 2001 },
    { title: 'The Salt Orchard: A Graphic History' },
    { title: 'The Salt Orchard: Part 2' },
    { title: 'Return to the Salt Orchard' },
  ])('keeps %j separate', (book) => {
    expect(mergeIds(book)).toEqual(['goodreads-1', 'salt-orchard-venn']);
  });

  it('keeps books apart that share only a main title', () => {
    const bundled = buildBundledBook({ title: 'Tides: The Long Ebb' });
    expect(mergeCatalog([bundled], [buildImportedBook({ title: 'Tides: Flood' })])).toHaveLength(2);
  });

  it('merges only the closest of two candidates', () => {
    const subtitled = { id: 'goodreads-2', title: 'The Salt Orchard: Winter' };
    expect(mergeIds(subtitled, {})).toEqual(['goodreads-2', 'salt-orchard-venn']);
  });
});

describe('other imported books', () => {
  const bundled = buildBundledBook({ series_name: 'Orchard', series_index: 1 });
  const series = { authors: ['Mara J. Venn'], series_name: 'The Orchard Saga' };
  const [, sequel] = mergeCatalog(
    [bundled],
    [
      buildImportedBook({ ...series, series_index: 1 }),
      buildImportedBook({ ...series, id: 'goodreads-2', title: 'Brine', series_index: 2 }),
    ],
  );

  it('take the bundled name of their series', () => {
    expect(sequel).toMatchObject({ series_name: 'Orchard', series_index: 2 });
  });

  it('take the bundled spelling of their author', () => {
    expect(sequel?.authors).toEqual(['Mara Venn']);
  });
});
