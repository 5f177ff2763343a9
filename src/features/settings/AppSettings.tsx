import Activity from 'lucide-react-native/icons/activity';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import { openLink } from '@/components/openLink';
import { SegmentedControl, type Segment } from '@/components/SegmentedControl';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { setAnalyticsEnabled, useAnalyticsStore } from '@/features/analytics/analytics';
import { usePlatformServices } from '@/platform/PlatformServicesContext';
import { setAppearance, useAppearanceStore, type Appearance } from '@/theme/appearanceStore';

const APPEARANCE_SEGMENTS: Segment<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppSettings(): ReactElement {
  const appearance = useAppearanceStore((state) => state.appearance);
  const isAnalyticsEnabled = useAnalyticsStore((state) => state.isEnabled);
  const { privacyPolicyUrl } = usePlatformServices();
  return (
    <SettingsGroup label="App">
      <SettingsRow icon={SunMoon} label="Appearance">
        <SegmentedControl
          accessibilityLabel="Appearance"
          segments={APPEARANCE_SEGMENTS}
          value={appearance}
          onChange={setAppearance}
        />
      </SettingsRow>
      <SettingsRow
        icon={Activity}
        label="Share anonymous usage"
        description="Never linked to you or your books"
        isOn={isAnalyticsEnabled}
        onPress={() => setAnalyticsEnabled(!isAnalyticsEnabled)}
      />
      <SettingsRow
        icon={ShieldCheck}
        label="Privacy policy"
        onPress={() => openLink(privacyPolicyUrl)}
      />
    </SettingsGroup>
  );
}
