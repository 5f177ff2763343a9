import { z } from 'zod';

import { storedBookSchema } from '@/api/storedBookSchema';
import { changeSchema } from '@/offline/libraryWrite';

/** The change that a guest asked for. It is stored, since a mail app may outlive this process. */
export const pendingActionSchema = z.object({ book: storedBookSchema, change: changeSchema });

export type PendingAction = z.infer<typeof pendingActionSchema>;
