import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { buildInfoLink } from '../books/info-link.js';
import { deriveIsFiction } from '../books/subjects.js';
import type { CatalogBook } from './catalog-book.js';
import { type SeedBook, seedBookSchema } from './seed-book.schemas.js';
import { createSourceError } from './source-error.js';

const SEED_DIRECTORY = fileURLToPath(new URL('../../seed/books', import.meta.url));

/** Reads every JSON Lines file of `directory`. An invalid line throws with its location. */
export async function readSeedBooks(directory = SEED_DIRECTORY): Promise<CatalogBook[]> {
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.jsonl')).sort();
  const booksById = new Map<string, CatalogBook>();
  for (const fileName of fileNames) {
    const lines = (await readFile(join(directory, fileName), 'utf8')).split('\n');
    for (const [index, line] of lines.entries()) {
      if (line.trim() === '') {
        continue;
      }
      try {
        const book = seedBookSchema.parse(JSON.parse(line));
        if (booksById.has(book.id)) {
          throw new Error(`The id ${book.id} is used twice`);
        }
        booksById.set(book.id, toCatalogBook(book));
      } catch (error) {
        throw createSourceError(`${fileName}:${index + 1}`, error);
      }
    }
  }
  return [...booksById.values()];
}

function toCatalogBook(book: SeedBook): CatalogBook {
  return {
    ...book,
    is_fiction: deriveIsFiction(book.categories),
    is_rating_approximate: book.avg_rating !== null,
    info_link: buildInfoLink(book.title, book.authors),
    is_box_set: false,
    goodreads_id: null,
  };
}
