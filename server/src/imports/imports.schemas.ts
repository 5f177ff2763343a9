import { z } from 'zod';

export const importQuerySchema = z.object({ dry_run: z.stringbool().default(false) });
export type ImportQuery = z.infer<typeof importQuerySchema>;

const importedRowSchema = z
  .object({ row_number: z.number(), title: z.string(), authors: z.array(z.string()) })
  .meta({ id: 'ImportedRow' });

const rowIssueSchema = z
  .object({ row_number: z.number(), title: z.string(), reason: z.string() })
  .meta({ id: 'RowIssue' });
export type RowIssue = z.infer<typeof rowIssueSchema>;

export const importReportSchema = z
  .object({
    row_count: z.number(),
    matched_count: z.number(),
    added_count: z.number(),
    matched: z.array(importedRowSchema).describe('Rows that matched a catalog book'),
    added: z.array(importedRowSchema).describe("Rows that became the reader's own books"),
    skipped: z.array(rowIssueSchema),
    warnings: z.array(rowIssueSchema).describe('Imported rows that lost a value, such as a date'),
  })
  .meta({ id: 'ImportReport' });
export type ImportReport = z.infer<typeof importReportSchema>;
