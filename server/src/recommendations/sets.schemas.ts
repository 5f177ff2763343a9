import { z } from 'zod';

import { bookSchema } from '../books/books.schemas.js';
import { categorySchema, timestampResponseSchema } from '../http/common.schemas.js';
import { SLOTS } from './slot.js';

const slotSchema = z.enum(SLOTS).meta({ id: 'Slot' });

const setItemSchema = z
  .object({
    slot: slotSchema,
    label: z.string(),
    reason: z.string(),
    reason_emphasis: z.string().nullable().describe('The title or award inside `reason`'),
    score: z.number(),
    book: bookSchema,
  })
  .meta({ id: 'SetItem' });

export const recommendationSetSchema = z
  .object({
    id: z.string(),
    category: categorySchema,
    created_at: timestampResponseSchema,
    items: z
      .array(setItemSchema)
      .describe('In slot order; omits a slot that has no candidate left'),
  })
  .meta({ id: 'RecommendationSet' });
export type RecommendationSet = z.input<typeof recommendationSetSchema>;

export const activeSetSchema = z
  .object({
    set: recommendationSetSchema.nullable(),
    remaining_set_count: z.number().nullable().describe('Null for a premium reader'),
    history_entry_count: z.number(),
  })
  .meta({ id: 'ActiveSet' });
export type ActiveSet = z.input<typeof activeSetSchema>;

export const slotParamsSchema = z.object({ id: z.uuid(), slot: slotSchema });
export type SlotParams = z.infer<typeof slotParamsSchema>;
