import { useMemo } from 'react';

import { useProfile } from '@/auth/sessionStore';
import { useLibraryStore } from '@/offline/libraryStore';

import { listTasteItems, type TasteItem } from './tasteBooks';

export function useTasteItems(): TasteItem[] {
  const library = useLibraryStore((state) => state.library);
  const tasteResetAt = useProfile()?.taste_reset_at ?? null;
  return useMemo(
    () => listTasteItems(Object.values(library), tasteResetAt),
    [library, tasteResetAt],
  );
}
