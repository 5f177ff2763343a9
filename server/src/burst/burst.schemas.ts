import { z } from 'zod';

import { bookIdSchema } from '../books/books.schemas.js';
import { categoryQuerySchema } from '../http/common.schemas.js';

const bookIdListSchema = z
  .string()
  .default('')
  .transform((list) => list.split(',').filter(Boolean))
  .pipe(z.array(bookIdSchema).max(60));

export const burstQuerySchema = categoryQuerySchema.extend({
  skipped: bookIdListSchema.describe('Comma-separated ids of recently skipped books, at most 60'),
  excluded: bookIdListSchema.describe('Comma-separated ids of cards already dealt, at most 60'),
});
export type BurstQuery = z.infer<typeof burstQuerySchema>;
