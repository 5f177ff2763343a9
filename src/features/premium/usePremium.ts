import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { profileQuery } from '@/api/hooks/useAccount';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { getSession } from '@/auth/sessionStore';
import { trackEvent } from '@/features/analytics/analytics';
import type { Product, PurchaseResult } from '@/platform/billing';
import { usePlatformServices } from '@/platform/PlatformServicesContext';

import { verifyPurchases } from './verifyPurchases';

/** `data` is null when the store does not offer the subscription. */
export function usePremiumProduct(): UseQueryResult<Product | null> {
  const { billing } = usePlatformServices();
  return useQuery({ queryKey: queryKeys.product, queryFn: () => billing.getProduct(), gcTime: 0 });
}

/** Resolves to 'purchased' only after the server has verified the purchase. */
export function useBuyPremium(): UseMutationResult<PurchaseResult['status'], Error, void> {
  const { billing } = usePlatformServices();
  return useMutation({
    mutationFn: async () => {
      const session = getSession();
      if (!session) throw new Error('useBuyPremium requires a session');
      const result = await billing.buy(session.profile.id);
      if (result.status === 'purchased') {
        await verifyPurchases(billing, [result.purchase]);
        trackEvent('purchase_completed');
      }
      return result.status;
    },
  });
}

/** Resolves to whether the reader has Premium, which may come from the other platform's store. */
export function useRestorePurchases(): UseMutationResult<boolean, Error, void> {
  const { billing } = usePlatformServices();
  return useMutation({
    mutationFn: async () =>
      (await verifyPurchases(billing, await billing.restore())) ||
      (await queryClient.query({ ...profileQuery, staleTime: 0 })).is_premium,
  });
}
