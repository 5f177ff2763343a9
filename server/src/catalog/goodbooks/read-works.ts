import { join } from 'node:path';

import StreamZip from 'node-stream-zip';

import { createSourceError } from '../source-error.js';
import { deriveCategories } from './derive-categories.js';
import { convertDescription } from './description.js';
import { type BookXml, parseBookXml } from './parse-book-xml.js';
import { type CsvBook, readBooksCsv } from './read-books-csv.js';

/** One row of books.csv with what is kept of its XML document. */
export interface GoodbooksWork extends CsvBook, Omit<BookXml, 'descriptionHtml' | 'shelves'> {
  description: string | null;
  categories: string[];
}

export type ProgressListener = (readCount: number, totalCount: number) => void;

const BATCH_SIZE = 20;

/** Decompresses a few XML documents at a time, and verifies their checksums. */
export async function readWorks(
  directory: string,
  onProgress?: ProgressListener,
): Promise<GoodbooksWork[]> {
  const rows = await readBooksCsv(join(directory, 'books.csv'));
  const archivePath = join(directory, 'books_xml', 'books_xml.zip');
  const archive = new StreamZip.async({ file: archivePath });
  const entryNames = await listDocuments(archive, archivePath);
  try {
    const works: GoodbooksWork[] = [];
    while (works.length < rows.length) {
      const batch = rows.slice(works.length, works.length + BATCH_SIZE);
      works.push(...(await Promise.all(batch.map((row) => readWork(archive, archivePath, row)))));
      onProgress?.(works.length, rows.length);
    }
    for (const row of rows) {
      entryNames.delete(getEntryName(row));
    }
    // A CSV file that was cut at a line break is still well-formed.
    if (entryNames.size > 0) {
      const message = `It lacks ${entryNames.size} of the books in ${archivePath}`;
      throw createSourceError(join(directory, 'books.csv'), message);
    }
    return works;
  } finally {
    await archive.close();
  }
}

async function listDocuments(
  archive: StreamZip.StreamZipAsync,
  path: string,
): Promise<Set<string>> {
  try {
    return new Set(Object.keys(await archive.entries()).filter((name) => name.endsWith('.xml')));
  } catch (error) {
    throw createSourceError(path, error);
  }
}

async function readWork(
  archive: StreamZip.StreamZipAsync,
  archivePath: string,
  row: CsvBook,
): Promise<GoodbooksWork> {
  try {
    const data = await archive.entryData(getEntryName(row));
    const { descriptionHtml, shelves, ...details } = parseBookXml(data.toString('utf8'));
    return {
      ...row,
      ...details,
      description: convertDescription(descriptionHtml),
      categories: deriveCategories(shelves),
    };
  } catch (error) {
    throw createSourceError(`${getEntryName(row)} in ${archivePath}`, error);
  }
}

function getEntryName(row: CsvBook): string {
  return `books_xml/${row.goodreads_book_id}.xml`;
}
