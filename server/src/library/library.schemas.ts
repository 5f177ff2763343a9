import { z } from 'zod';

import { bookIdSchema, bookSummarySchema } from '../books/books.schemas.js';
import { timestampResponseSchema } from '../http/common.schemas.js';
import { HISTORY_KINDS, HISTORY_SOURCES } from './history-values.js';
import { cursorSchema } from './page-cursor.js';

const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .refine((date) => date.getTime() >= 0, 'Expected a time after 1970');

export const recordParamsSchema = z.object({ book_id: bookIdSchema });
export type RecordParams = z.infer<typeof recordParamsSchema>;

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(500).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const removalQuerySchema = z.object({
  changed_at: timestampSchema.optional().describe('When the reader made the change'),
});
export type RemovalQuery = z.infer<typeof removalQuerySchema>;

const writeTimesSchema = removalQuerySchema.extend({
  created_at: timestampSchema.optional().describe("Restores a removed record's list position"),
});

export const recordWriteSchema = writeTimesSchema.default({}).meta({ id: 'RecordWrite' });
export type RecordWrite = z.infer<typeof recordWriteSchema>;

export const historyWriteSchema = writeTimesSchema
  .extend({
    kind: z.enum(HISTORY_KINDS),
    source: z.enum(HISTORY_SOURCES),
    keep_loved: z.boolean().optional().describe('With kind `read`, leaves a loved entry loved'),
    rating: z.int().min(1).max(5).nullish().describe('Omit to keep the value; null clears it'),
    finished_on: z.iso
      .date()
      .refine((date) => date >= '1900-01-01', 'Expected a date after 1899')
      .nullish()
      .describe('Omit to keep the value; null clears it'),
  })
  .meta({ id: 'HistoryWrite' });
export type HistoryWrite = z.infer<typeof historyWriteSchema>;

const libraryRecordSchema = z
  .object({
    book_id: z.string(),
    created_at: timestampResponseSchema,
    changed_at: timestampResponseSchema,
  })
  .meta({ id: 'LibraryRecord' });

const historyEntrySchema = libraryRecordSchema
  .extend({
    kind: z.enum(HISTORY_KINDS),
    source: z.enum(HISTORY_SOURCES),
    rating: z.number().nullable(),
    finished_on: z.string().nullable(),
  })
  .meta({ id: 'HistoryEntry' });

export const bookRecordsSchema = z
  .object({
    history: historyEntrySchema.nullable(),
    saved: libraryRecordSchema.nullable(),
    dismissed: libraryRecordSchema.nullable(),
  })
  .meta({ id: 'BookRecords', description: "The reader's records of one book after a write" });

export const historyPageSchema = z
  .object({
    items: z.array(
      historyEntrySchema.extend({ book: bookSummarySchema }).meta({ id: 'HistoryItem' }),
    ),
    next_cursor: z.string().nullable(),
  })
  .meta({ id: 'HistoryPage' });
export type HistoryPage = z.input<typeof historyPageSchema>;

export const recordPageSchema = z
  .object({
    items: z.array(
      libraryRecordSchema.extend({ book: bookSummarySchema }).meta({ id: 'RecordItem' }),
    ),
    next_cursor: z.string().nullable(),
  })
  .meta({ id: 'RecordPage' });
export type RecordPage = z.input<typeof recordPageSchema>;
