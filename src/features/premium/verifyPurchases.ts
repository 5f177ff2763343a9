import { noop } from '@tanstack/react-query';

import { request } from '@/api/client';
import { isPermanentError } from '@/api/errors';
import { commitProfile } from '@/api/hooks/useAccount';
import { invalidateQueries } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import {
  getSession,
  isSignedIn,
  subscribeToSessionChange,
  useSessionStore,
} from '@/auth/sessionStore';
import { combineCleanups, type Cleanup } from '@/lib/combineCleanups';
import { subscribeToResume } from '@/offline/connectivity';
import type { Billing, Purchase } from '@/platform/billing';

/** The stores renew a subscription up to a day before it expires. */
const RENEWAL_WINDOW_MS = 24 * 60 * 60_000;

/**
 * Resolves to whether `purchases` grant Premium. If none does and one failed, rejects with its
 * error.
 */
export async function verifyPurchases(billing: Billing, purchases: Purchase[]): Promise<boolean> {
  const errors: unknown[] = [];
  let isPremium = false;
  for (const purchase of purchases) {
    try {
      const profile = await request('post /entitlements/verify', { body: purchase });
      commitProfile(profile);
      invalidateQueries(queryKeys.activeSets);
      isPremium ||= profile.is_premium;
      // The store delivers an unfinished purchase again, so a failure here repairs itself.
      await billing.finishPurchase(purchase).catch(noop);
    } catch (error) {
      errors.push(error);
    }
  }
  if (!isPremium && errors.length > 0) throw errors[0];
  return isPremium;
}

/** Verifies what the store holds, without a prompt. Rejects only if the server could not decide. */
export async function reverifyPremium(billing: Billing): Promise<boolean> {
  const purchases = await billing.getPurchases().catch(() => []);
  if (!isSignedIn()) return false;
  return verifyPurchases(billing, purchases).catch((error: unknown) => {
    if (isPermanentError(error)) return false;
    throw error;
  });
}

function getTimeUntilExpiry(): number {
  const expiresAt = getSession()?.profile.premium_expires_at;
  return expiresAt ? Date.parse(expiresAt) - Date.now() : 0;
}

/** Completes interrupted and pending purchases, and picks up renewals. */
export function startPurchaseVerification(billing: Billing): Cleanup {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function reverifySilently(): void {
    if (isSignedIn()) reverifyPremium(billing).catch(noop);
  }

  function scheduleExpiryCheck(): void {
    clearTimeout(expiryTimer);
    const delayMs = getTimeUntilExpiry();
    if (delayMs > 0 && delayMs < RENEWAL_WINDOW_MS) {
      expiryTimer = setTimeout(reverifySilently, delayMs);
    }
  }

  reverifySilently();
  scheduleExpiryCheck();
  return combineCleanups(
    billing.addPurchaseListener((purchase) => {
      if (isSignedIn()) verifyPurchases(billing, [purchase]).catch(noop);
    }),
    subscribeToSessionChange(reverifySilently),
    subscribeToResume(() => getTimeUntilExpiry() < RENEWAL_WINDOW_MS && reverifySilently()),
    useSessionStore.subscribe(scheduleExpiryCheck),
    () => clearTimeout(expiryTimer),
  );
}
