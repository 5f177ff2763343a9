import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import CreditCard from 'lucide-react-native/icons/credit-card';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import type { Profile } from '@/api/generated/schema';
import { openLink } from '@/components/openLink';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { showToast } from '@/components/toast/toastStore';
import {
  getRestoreErrorMessage,
  NOTHING_TO_RESTORE_MESSAGE,
  PREMIUM_ACTIVE_MESSAGE,
} from '@/features/premium/purchaseMessages';
import { STORE } from '@/features/premium/storeLinks';
import { useRestorePurchases } from '@/features/premium/usePremium';

export function PremiumSettings({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const restoration = useRestorePurchases();
  const expiresAt = profile.premium_expires_at;

  function restorePurchases(): void {
    restoration.mutate(undefined, {
      onSuccess: (isPremium) =>
        showToast({ message: isPremium ? PREMIUM_ACTIVE_MESSAGE : NOTHING_TO_RESTORE_MESSAGE }),
      onError: (error) => showToast({ tone: 'error', message: getRestoreErrorMessage(error) }),
    });
  }

  return (
    <SettingsGroup label="Plan">
      {profile.is_premium ? (
        <SettingsRow
          icon={InfinityIcon}
          label="Premium is active"
          description={expiresAt ? `Paid through ${format(expiresAt, 'MMMM d, yyyy')}` : undefined}
        />
      ) : (
        <SettingsRow
          icon={InfinityIcon}
          label="Get Premium"
          description="Unlimited sets, every day"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {profile.is_premium && (
        <SettingsRow
          icon={CreditCard}
          label="Manage subscription"
          onPress={() => openLink(STORE.subscriptionsUrl)}
        />
      )}
      <SettingsRow
        icon={RotateCcw}
        label="Restore purchases"
        isLoading={restoration.isPending}
        onPress={restorePurchases}
      />
    </SettingsGroup>
  );
}
