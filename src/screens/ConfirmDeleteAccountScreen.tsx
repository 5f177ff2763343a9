import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

export function ConfirmDeleteAccountScreen(): ReactElement {
  return (
    <Screen hasTopInset>
      <Text>ConfirmDeleteAccount</Text>
    </Screen>
  );
}
