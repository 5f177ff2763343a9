import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isSignedIn } from '@/auth/sessionStore';
import { flushWrites } from '@/offline/writeSync';

import { request } from '../client';
import type { Taste } from '../generated/schema';
import { invalidateQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';

export function useTaste(): UseQueryResult<Taste> {
  return useQuery({
    queryKey: queryKeys.taste,
    enabled: isSignedIn,
    queryFn: ({ signal }) => request('get /taste', { signal }),
  });
}

export function useClearTaste(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await flushWrites();
      await request('delete /taste', {});
    },
    onSuccess: () => invalidateQueries(queryKeys.taste, queryKeys.profile, queryKeys.activeSets),
  });
}
