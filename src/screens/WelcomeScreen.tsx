import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

export function WelcomeScreen(): ReactElement {
  return (
    <Screen hasTopInset>
      <Text>Welcome</Text>
    </Screen>
  );
}
