import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useProfile } from '@/auth/sessionStore';
import type { Tone } from '@/components/IconTile';
import { showToast } from '@/components/toast/toastStore';
import { trackEvent } from '@/features/analytics/analytics';

import {
  getBuyErrorMessage,
  getRestoreErrorMessage,
  NOTHING_TO_RESTORE_MESSAGE,
  PREMIUM_ACTIVE_MESSAGE,
} from './purchaseMessages';
import { useBuyPremium, useRestorePurchases } from './usePremium';

interface Notice {
  tone: Tone;
  message: string;
}

export interface Paywall {
  notice: Notice | null;
  isBuying: boolean;
  isRestoring: boolean;
  buy: () => void;
  restore: () => void;
}

const UNFINISHED_PURCHASE_NOTICES: Record<'cancelled' | 'pending', Notice> = {
  cancelled: { tone: 'accent', message: "Purchase canceled. You weren't charged." },
  pending: {
    tone: 'warning',
    message: 'Your purchase is waiting for approval. Premium starts as soon as it clears.',
  },
};

/** Closes the screen once the reader has Premium, also when a pending purchase completes. */
export function usePaywall(): Paywall {
  const navigation = useNavigation();
  const purchase = useBuyPremium();
  const restoration = useRestorePurchases();
  const [notice, setNotice] = useState<Notice | null>(null);
  const isPremium = useProfile()?.is_premium ?? false;
  // The stored profile can still say Premium after the subscription has ended.
  const [wasPremium] = useState(isPremium);
  const hasSucceeded =
    isPremium && (!wasPremium || purchase.data === 'purchased' || restoration.data === true);

  useEffect(() => trackEvent('paywall_opened'), []);

  useEffect(() => {
    if (!hasSucceeded) return;
    navigation.goBack();
    showToast({ message: PREMIUM_ACTIVE_MESSAGE });
  }, [hasSucceeded, navigation]);

  function buy(): void {
    setNotice(null);
    purchase.mutate(undefined, {
      onSuccess: (status) => {
        if (status !== 'purchased') setNotice(UNFINISHED_PURCHASE_NOTICES[status]);
      },
      onError: (error) => setNotice({ tone: 'error', message: getBuyErrorMessage(error) }),
    });
  }

  function restore(): void {
    setNotice(null);
    restoration.mutate(undefined, {
      onSuccess: (hasPremium) => {
        if (!hasPremium) setNotice({ tone: 'accent', message: NOTHING_TO_RESTORE_MESSAGE });
      },
      onError: (error) => setNotice({ tone: 'error', message: getRestoreErrorMessage(error) }),
    });
  }

  return { notice, isBuying: purchase.isPending, isRestoring: restoration.isPending, buy, restore };
}
