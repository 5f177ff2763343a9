import { createReadStream } from 'node:fs';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { parse } from 'csv-parse';
import { z } from 'zod';

import { textSchema } from '../../http/common.schemas.js';
import { createSourceError } from '../source-error.js';

const numberSchema = z.string().min(1).transform(Number);

const csvBookSchema = z.object({
  book_id: numberSchema.pipe(z.int32()),
  goodreads_book_id: z.string().regex(/^\d+$/),
  title: textSchema.trim().min(1),
  original_title: textSchema,
  authors: z.string(),
  original_publication_year: z
    .literal('')
    .transform(() => null)
    .or(numberSchema.pipe(z.int32())),
  average_rating: numberSchema.pipe(z.number().min(0).max(5)),
  work_ratings_count: numberSchema.pipe(z.int32().nonnegative()),
});
export type CsvBook = z.infer<typeof csvBookSchema>;

export async function readBooksCsv(path: string): Promise<CsvBook[]> {
  const rows: CsvBook[] = [];
  const validator = new Writable({
    objectMode: true,
    write: (record: unknown, _encoding, callback) => {
      const result = csvBookSchema.safeParse(record);
      if (result.success) {
        rows.push(result.data);
      }
      callback(result.error);
    },
  });
  try {
    await pipeline(
      createReadStream(path),
      parse({ columns: true, bom: true, skip_empty_lines: true }),
      validator,
    );
  } catch (error) {
    throw createSourceError(
      error instanceof z.ZodError ? `${path}, row ${rows.length + 1}` : path,
      error,
    );
  }
  if (rows.length === 0) {
    throw createSourceError(path, 'The file has no books');
  }
  return rows;
}
