import Activity from 'lucide-react-native/icons/activity';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import { SegmentedControl, type Segment } from '@/components/SegmentedControl';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { setAnalyticsEnabled, useAnalyticsStore } from '@/features/analytics/analytics';
import { setAppearance, useAppearanceStore, type Appearance } from '@/theme/appearanceStore';

const APPEARANCE_SEGMENTS: Segment<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppSettings(): ReactElement {
  const appearance = useAppearanceStore((state) => state.appearance);
  const isAnalyticsEnabled = useAnalyticsStore((state) => state.isEnabled);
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
    </SettingsGroup>
  );
}
