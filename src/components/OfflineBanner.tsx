import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { InlineAlert } from './InlineAlert';

export function OfflineBanner({
  message = "You're offline. Changes will sync when you reconnect.",
}: {
  message?: string;
}): ReactElement {
  return <InlineAlert tone="warning" icon={WifiOff} message={message} />;
}
