import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

export function SettingsScreen(): ReactElement {
  return (
    <Screen hasTopInset>
      <Text>Settings</Text>
    </Screen>
  );
}
