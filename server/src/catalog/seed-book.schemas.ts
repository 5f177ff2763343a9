import { z } from 'zod';

import { isSubject } from '../books/subjects.js';
import { textSchema } from '../http/common.schemas.js';

const nameSchema = textSchema.trim().min(1);

const categoriesSchema = z
  .array(z.string().refine(isSubject, { error: ({ input }) => `Unknown subject ${String(input)}` }))
  .min(3)
  .max(6)
  .refine((subjects) => new Set(subjects).size === subjects.length, 'Repeats a subject');

export const seedBookSchema = z
  .strictObject({
    id: z
      .string()
      .max(120)
      .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
    title: nameSchema,
    alternative_titles: z.array(nameSchema).default([]),
    authors: z.array(nameSchema).min(1),
    published_year: z.int32().nullable(),
    page_count: z.int32().positive().nullable(),
    categories: categoriesSchema,
    series_name: nameSchema.nullable(),
    series_index: z.number().nonnegative().nullable(),
    accolades: z.array(textSchema.regex(/^.+, \d{4}$/, 'Expected "Award name, year"')),
    avg_rating: z.number().min(1).max(5).multipleOf(0.1).nullable(),
    ratings_count: z.int32().positive().nullable(),
    description: nameSchema.refine((text) => {
      const wordCount = text.split(/\s+/).length;
      return wordCount >= 35 && wordCount <= 60;
    }, 'Expected 35 to 60 words'),
    cover_url: z
      .url({ protocol: /^https$/ })
      .nullable()
      .default(null),
    isbn13: z
      .string()
      .regex(/^97[89]\d{10}$/)
      .nullable()
      .default(null),
  })
  .refine(
    (book) => (book.series_name === null) === (book.series_index === null),
    'series_name and series_index must both be set or both be null',
  )
  .refine(
    (book) => (book.avg_rating === null) === (book.ratings_count === null),
    'avg_rating and ratings_count must both be set or both be null',
  );
export type SeedBook = z.infer<typeof seedBookSchema>;
