import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

export function ConfirmSignOutScreen(): ReactElement {
  return (
    <Screen hasTopInset>
      <Text>ConfirmSignOut</Text>
    </Screen>
  );
}
