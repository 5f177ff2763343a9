import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getSession, useSessionStore } from '@/auth/sessionStore';

import { chunkedStorage } from './chunkedStorage';
import { libraryWriteSchema, type LibraryWrite } from './libraryWrite';

// One unreadable write must not cost the others.
const queueSchema = z
  .array(libraryWriteSchema.nullable().catch(null))
  .transform((writes) => writes.filter((write) => write !== null));

const queueStateSchema = z.object({ queuesByProfileId: z.record(z.string(), queueSchema) });

type QueueState = z.infer<typeof queueStateSchema>;

const EMPTY_STATE: QueueState = { queuesByProfileId: {} };

export const useWriteQueueStore = create<QueueState>()(
  persist(() => EMPTY_STATE, {
    name: 'write-queue',
    storage: createJSONStorage(() => chunkedStorage),
    skipHydration: true,
    merge: (stored) => queueStateSchema.catch(EMPTY_STATE).parse(stored),
  }),
);

/** The unsent writes of the signed-in reader, oldest first. */
export function getQueuedWrites(): LibraryWrite[] {
  return useWriteQueueStore.getState().queuesByProfileId[getSession()?.profile.id ?? ''] ?? [];
}

export function usePendingWriteCount(): number {
  const profileId = useSessionStore((state) => state.session?.profile.id ?? '');
  return useWriteQueueStore((state) => state.queuesByProfileId[profileId]?.length ?? 0);
}

export function updateQueue(
  profileId: string,
  update: (writes: LibraryWrite[]) => LibraryWrite[],
): void {
  const { [profileId]: previous = [], ...others } = useWriteQueueStore.getState().queuesByProfileId;
  const writes = update(previous);
  useWriteQueueStore.setState({
    queuesByProfileId: writes.length > 0 ? { ...others, [profileId]: writes } : others,
  });
}

export function deleteQueue(profileId: string): void {
  updateQueue(profileId, () => []);
}
