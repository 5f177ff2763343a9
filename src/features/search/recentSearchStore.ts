import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SearchField } from '@/api/hooks/useBookSearch';

const MAX_RECENT_SEARCH_COUNT = 6;

export interface BookSearch {
  query: string;
  by: SearchField;
}

interface RecentSearchState {
  /** Newest first. */
  searches: BookSearch[];
}

const EMPTY_STATE: RecentSearchState = { searches: [] };

const stateSchema: z.ZodType<RecentSearchState> = z.object({
  searches: z.array(z.object({ query: z.string(), by: z.enum(['title', 'author']) })),
});

export const useRecentSearchStore = create<RecentSearchState>()(
  persist(() => EMPTY_STATE, {
    name: 'tercet.recentSearches',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (stored) => stateSchema.catch(EMPTY_STATE).parse(stored),
  }),
);

export function addRecentSearch(search: BookSearch): void {
  useRecentSearchStore.setState(({ searches }) => {
    const otherSearches = searches.filter(
      ({ query, by }) => by !== search.by || query.toLowerCase() !== search.query.toLowerCase(),
    );
    return { searches: [search, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState(EMPTY_STATE);
}
