import { z } from 'zod';

const EVENT_NAMES = [
  'app_opened',
  'signed_in',
  'burst_started',
  'burst_finished',
  'set_generated',
  'set_shared',
  'book_opened',
  'book_saved',
  'book_dismissed',
  'book_marked_read',
  'book_shared',
  'search_performed',
  'paywall_opened',
  'purchase_completed',
  'import_completed',
  'export_completed',
] as const;

export const eventBatchSchema = z
  .object({
    install_id: z.string().regex(/^[\w-]{8,64}$/),
    events: z
      .array(z.object({ name: z.enum(EVENT_NAMES).meta({ id: 'EventName' }) }))
      .min(1)
      .max(50),
  })
  .meta({ id: 'EventBatch' });
export type EventBatch = z.infer<typeof eventBatchSchema>;
