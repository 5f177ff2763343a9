import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { request } from '@/api/client';
import { getErrorCode } from '@/api/errors';
import type { Category, RecommendationSet } from '@/api/generated/schema';
import { getActiveSet, updateActiveSet } from '@/api/hooks/useActiveSet';
import { invalidateQueries } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { trackEvent } from '@/features/analytics/analytics';
import { reverifyPremium } from '@/features/premium/verifyPurchases';
import { flushWrites } from '@/offline/writeSync';
import type { Billing } from '@/platform/billing';
import { usePlatformServices } from '@/platform/PlatformServicesContext';

/** Fails with the code `daily_limit_reached` only after the store has shown no renewal. */
export function useNewSet(): UseMutationResult<RecommendationSet, Error, Category> {
  const { billing } = usePlatformServices();
  const nonce = useRef<string>(null);

  return useMutation({
    mutationFn: async (category) => {
      await flushWrites();
      // The key changes after a success, or once a refresh shows the set of a lost response.
      nonce.current ??= Math.random().toString(36).slice(2);
      const idempotencyKey = `${nonce.current}-${getActiveSet(category)?.id ?? category}`;
      return createSet(billing, category, idempotencyKey);
    },
    onSuccess: (set) => {
      nonce.current = null;
      trackEvent('set_generated');
      updateActiveSet(set.category, (active) => ({ ...active, set }));
    },
    // Only the server knows the remaining count.
    onSettled: (_set, _error, category) => invalidateQueries(queryKeys.activeSet(category)),
  });
}

async function createSet(
  billing: Billing,
  category: Category,
  idempotencyKey: string,
): Promise<RecommendationSet> {
  const options = { query: { category }, header: { 'Idempotency-Key': idempotencyKey } };
  try {
    return await request('post /sets', options);
  } catch (error) {
    if (getErrorCode(error) === 'daily_limit_reached' && (await reverifyPremium(billing))) {
      return request('post /sets', options);
    }
    throw error;
  }
}
