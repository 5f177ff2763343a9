import { z } from 'zod';

import { CATEGORIES } from '../books/category.js';

/** Text that PostgreSQL can store: no NUL character and no unpaired surrogate. */
export const textSchema = z
  .string()
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Contains an invalid character');

/** A `Date` in the server, an ISO 8601 string in JSON. */
export const timestampResponseSchema = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

export const categorySchema = z.enum(CATEGORIES).meta({ id: 'Category' });

export const categoryQuerySchema = z.object({ category: categorySchema });
export type CategoryQuery = z.infer<typeof categoryQuerySchema>;

export const errorSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'ErrorBody' });
