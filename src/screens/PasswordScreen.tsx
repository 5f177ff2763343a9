import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

export function PasswordScreen(): ReactElement {
  return (
    <Screen hasTopInset>
      <Text>Password</Text>
    </Screen>
  );
}
