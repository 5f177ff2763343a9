import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { MAX_BURST_ID_COUNT } from '@/api/hooks/useBurstCards';

const skippedBooksSchema = z.object({ ids: z.array(z.string()) }).catch({ ids: [] });

/** The books that the signed-in reader skipped most recently, oldest first. */
export const useSkippedBooksStore = create<z.infer<typeof skippedBooksSchema>>()(
  persist((): { ids: string[] } => ({ ids: [] }), {
    name: 'tercet.skipped-books',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (stored) => skippedBooksSchema.parse(stored),
  }),
);

/** Returns a function that undoes the skip. */
export function skipBook(bookId: string): () => void {
  const { ids } = useSkippedBooksStore.getState();
  useSkippedBooksStore.setState({ ids: [...ids, bookId].slice(-MAX_BURST_ID_COUNT) });
  return () => useSkippedBooksStore.setState({ ids });
}

export function clearSkippedBooks(): void {
  useSkippedBooksStore.setState({ ids: [] });
}
