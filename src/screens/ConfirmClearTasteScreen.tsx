import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

export function ConfirmClearTasteScreen(): ReactElement {
  return (
    <Screen hasTopInset>
      <Text>ConfirmClearTaste</Text>
    </Screen>
  );
}
