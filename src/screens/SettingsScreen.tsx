import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { profileQuery } from '@/api/hooks/useAccount';
import { useProfile } from '@/auth/sessionStore';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useHeaderCollapse } from '@/components/useHeaderCollapse';
import { useRefreshControl } from '@/components/useRefreshControl';
import { AccountCard } from '@/features/settings/AccountCard';
import { AccountSettings } from '@/features/settings/AccountSettings';
import { AppSettings } from '@/features/settings/AppSettings';
import { AppVersion } from '@/features/settings/AppVersion';
import { DataSettings } from '@/features/settings/DataSettings';
import { GuestCard } from '@/features/settings/GuestCard';
import { PremiumSettings } from '@/features/settings/PremiumSettings';
import { ReadingSettings } from '@/features/settings/ReadingSettings';

export function SettingsScreen(): ReactElement {
  const profile = useProfile();
  const { isCollapsed, onScroll } = useHeaderCollapse();
  const refreshControl = useRefreshControl(useQuery(profileQuery).refetch);
  const planLabel = profile?.is_premium ? 'Premium plan' : 'Free plan';

  return (
    <Screen>
      <Header title="Settings" label={profile ? planLabel : 'Guest'} isCollapsed={isCollapsed} />
      <ScreenScrollView onScroll={onScroll} refreshControl={profile ? refreshControl : undefined}>
        {profile ? (
          <>
            <AccountCard profile={profile} />
            <PremiumSettings profile={profile} />
            <ReadingSettings profile={profile} />
            <AppSettings />
            <DataSettings />
            <AccountSettings profile={profile} />
          </>
        ) : (
          <>
            <GuestCard />
            <AppSettings />
          </>
        )}
        <AppVersion />
      </ScreenScrollView>
    </Screen>
  );
}
