import { z } from 'zod';

import type { BookSummary } from './generated/schema';

const identitySchema = z.object({
  id: z.string(),
  title: z.string(),
  authors: z.array(z.string()),
});

/** Checks only the identifying fields, so that a new API field never invalidates a stored write. */
export const storedBookSchema = z.custom<BookSummary>(
  (value) => identitySchema.safeParse(value).success,
);
