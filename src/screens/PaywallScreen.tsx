import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

export function PaywallScreen(): ReactElement {
  return (
    <Screen hasTopInset>
      <Text>Paywall</Text>
    </Screen>
  );
}
