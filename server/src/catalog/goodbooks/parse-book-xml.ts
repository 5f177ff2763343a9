import { parseXml, XmlElement } from '@rgrove/parse-xml';

import { collapseWhitespace } from '../../books/book-text.js';
import type { ShelfCounts } from './derive-categories.js';

interface Contributor {
  name: string;
  role: string;
}

export interface SeriesEntry {
  id: string;
  name: string;
  /** Free text, such as "2", "0.5", "1-3" or "3 part 1". Empty in an unnumbered series. */
  position: string;
}

export interface BookXml {
  descriptionHtml: string;
  isbn13: string;
  pageCount: string;
  contributors: Contributor[];
  series: SeriesEntry[];
  shelves: ShelfCounts;
}

/** Follows direct children only, because `similar_books` nests other books' elements. */
export function parseBookXml(xml: string): BookXml {
  const [book] = findElements(parseXml(xml).root, 'book');
  if (!book || findElements(book, 'authors', 'author').length === 0) {
    throw new Error('The document has no <book> element with an author');
  }
  return {
    descriptionHtml: getText(book, 'description'),
    isbn13: getText(book, 'isbn13'),
    pageCount: getText(book, 'num_pages'),
    contributors: findElements(book, 'authors', 'author').map((author) => ({
      name: getText(author, 'name'),
      role: getText(author, 'role'),
    })),
    series: findElements(book, 'series_works', 'series_work').map((entry) => ({
      id: getText(entry, 'series', 'id'),
      name: getText(entry, 'series', 'title'),
      position: getText(entry, 'user_position'),
    })),
    shelves: new Map(
      findElements(book, 'popular_shelves', 'shelf').map(({ attributes }) => [
        attributes.name ?? '',
        Number(attributes.count),
      ]),
    ),
  };
}

function findElements(parent: XmlElement | null, ...[name, ...path]: string[]): XmlElement[] {
  const elements = (parent?.children ?? []).filter(
    (node): node is XmlElement => node instanceof XmlElement && node.name === name,
  );
  return path.length > 0 ? elements.flatMap((element) => findElements(element, ...path)) : elements;
}

function getText(parent: XmlElement, ...path: string[]): string {
  // The copy matters: V8 would keep the whole document in memory for as long as a slice of it.
  return structuredClone(collapseWhitespace(findElements(parent, ...path)[0]?.text ?? ''));
}
