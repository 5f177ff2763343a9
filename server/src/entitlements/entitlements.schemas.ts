import { z } from 'zod';

import { textSchema } from '../http/common.schemas.js';

export const receiptSchema = z
  .object({
    store: z.enum(['app_store', 'play_store']),
    receipt: textSchema.min(1).max(16_384).describe('A signed transaction or a purchase token'),
  })
  .meta({ id: 'Receipt' });
export type Receipt = z.infer<typeof receiptSchema>;

/** The account id inside a receipt. A value that is no UUID names no profile. */
export const buyerIdSchema = z.guid().optional().catch(undefined);
