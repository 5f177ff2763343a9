import { z } from 'zod';

const namedWeightSchema = z
  .object({ name: z.string(), weight: z.number() })
  .meta({ id: 'NamedWeight' });
export type NamedWeight = z.infer<typeof namedWeightSchema>;

const categoryTasteSchema = z
  .object({ subjects: z.array(namedWeightSchema), authors: z.array(namedWeightSchema) })
  .meta({ id: 'CategoryTaste', description: 'All non-zero weights, highest first' });
export type CategoryTaste = z.infer<typeof categoryTasteSchema>;

export const tasteSchema = z
  .object({ fiction: categoryTasteSchema, nonfiction: categoryTasteSchema })
  .meta({ id: 'Taste' });
export type Taste = z.infer<typeof tasteSchema>;
