import { z } from 'zod';

import { categorySchema, textSchema } from '../http/common.schemas.js';

export const bookIdSchema = textSchema.min(1).max(120);

export const bookSummarySchema = z
  .object({
    id: z.string(),
    title: z.string(),
    authors: z.array(z.string()),
    categories: z.array(z.string()),
    is_fiction: z.boolean().nullable().describe("Null for a reader's own book of unknown category"),
    cover_url: z.string().nullable(),
    page_count: z.number().nullable(),
    published_year: z.number().nullable(),
    avg_rating: z.number().nullable(),
    ratings_count: z.number().nullable(),
    is_rating_approximate: z.boolean(),
    info_link: z.string().nullable(),
    accolades: z.array(z.string()),
    series_name: z.string().nullable(),
    series_index: z.number().nullable(),
    owner_id: z.string().nullable().describe("Set for a reader's own book"),
  })
  .meta({ id: 'BookSummary' });
export type BookSummary = z.infer<typeof bookSummarySchema>;

export const bookSchema = bookSummarySchema
  .extend({
    description: z.string().nullable(),
    isbn13: z.string().nullable(),
    is_box_set: z.boolean(),
  })
  .meta({ id: 'Book' });
export type Book = z.infer<typeof bookSchema>;

export const bookListSchema = z.object({ items: z.array(bookSchema) }).meta({ id: 'BookList' });
export type BookList = z.infer<typeof bookListSchema>;

export const bookParamsSchema = z.object({ id: bookIdSchema });
export type BookParams = z.infer<typeof bookParamsSchema>;

export const searchQuerySchema = z.object({
  q: textSchema.trim().min(2).max(200),
  by: z.enum(['title', 'author']).default('title'),
  page: z.coerce.number().int().min(1).max(500).default(1),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const searchPageSchema = z
  .object({ items: z.array(bookSchema), page: z.number(), has_more: z.boolean() })
  .meta({ id: 'SearchPage' });
export type SearchPage = z.infer<typeof searchPageSchema>;

export const newBookSchema = z
  .object({
    title: textSchema.trim().min(1).max(300),
    author: textSchema.trim().min(1).max(200),
    category: categorySchema.optional(),
  })
  .meta({ id: 'NewBook' });
export type NewBook = z.infer<typeof newBookSchema>;
