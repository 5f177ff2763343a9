import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { onTestFinished } from 'vitest';

import type { CatalogBook } from '../../src/catalog/catalog-book.js';

export interface WorkFixture {
  title: string;
  originalTitle?: string;
  year?: number;
  contributors?: [name: string, role?: string][];
  shelves?: Record<string, number>;
  series?: [id: number, name: string, position: string][];
  description?: string;
}

export function buildBundledBook(book: Partial<CatalogBook> = {}): CatalogBook {
  return {
    id: 'salt-orchard-venn',
    title: 'The Salt Orchard',
    alternative_titles: [],
    authors: ['Mara Venn'],
    categories: ['Mystery', 'Gothic mystery', 'Family'],
    is_fiction: true,
    description: 'The bundled synopsis.',
    cover_url: null,
    page_count: 300,
    published_year: 2001,
    avg_rating: 3.5,
    ratings_count: 9000,
    is_rating_approximate: true,
    isbn13: null,
    info_link: null,
    accolades: ['Edgar Award, 2002'],
    series_name: null,
    series_index: null,
    is_box_set: false,
    goodreads_id: null,
    ...book,
  };
}

/** Creates a directory that is deleted when the current test ends. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'tercet-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Writes `works` in the goodbooks-10k layout, with book ids from 1 and Goodreads ids from 101. */
export async function writeGoodbooks(works: WorkFixture[]) {
  const directory = await createTemporaryDirectory();
  const header =
    'book_id,goodreads_book_id,isbn13,authors,original_publication_year,original_title,title,average_rating,work_ratings_count';
  const rows = works.map(
    ({ title, originalTitle = '', year = 2001, contributors }, index) =>
      `${index + 1},${index + 101},9.78e+12,${contributors?.[0]?.[0] ?? 'Mara Venn'},${year}.0,"${originalTitle}","${title}",4.26,${12_345 - index}`,
  );
  await writeFile(join(directory, 'books.csv'), [header, ...rows, ''].join('\n'));

  const entries = works.map(
    (work, index) => [`books_xml/${index + 101}.xml`, strToU8(buildXml(work))] as const,
  );
  await mkdir(join(directory, 'books_xml'));
  await writeFile(getArchivePath(directory), zipSync(Object.fromEntries(entries), { level: 0 }));
  return directory;
}

export function getArchivePath(directory: string) {
  return join(directory, 'books_xml', 'books_xml.zip');
}

function buildXml({
  contributors = [['Mara Venn']],
  shelves = { fiction: 90, fantasy: 100 },
  series = [],
  description = 'The imported synopsis.',
}: WorkFixture) {
  const authors = contributors.map(
    ([name, role = '']) => `<author><name>${name}</name><role>${role}</role></author>`,
  );
  const shelfElements = Object.entries(shelves).map(
    ([name, count]) => `<shelf name="${name}" count="${count}"/>`,
  );
  const seriesWorks = series.map(
    ([id, name, position]) => `<series_work><user_position>${position}</user_position>
      <series><id>${id}</id><title><![CDATA[\n ${name}\n]]></title></series></series_work>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
    <GoodreadsResponse><book>
      <similar_books><book>
        <isbn13>9789999999991</isbn13><num_pages>999</num_pages>
        <authors><author><name>Another Author</name><role></role></author></authors>
      </book></similar_books>
      <isbn13><![CDATA[9780000000002]]></isbn13>
      <image_url>https://images.example.com/cover.jpg</image_url>
      <description><![CDATA[${description}]]></description>
      <num_pages><![CDATA[320]]></num_pages>
      <authors>${authors.join('')}</authors>
      <popular_shelves>${shelfElements.join('')}</popular_shelves>
      <series_works>${seriesWorks.join('')}</series_works>
    </book></GoodreadsResponse>`;
}
