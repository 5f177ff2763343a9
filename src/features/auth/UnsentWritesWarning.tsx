import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { InlineAlert } from '@/components/InlineAlert';
import { usePendingWriteCount } from '@/offline/writeQueueStore';

export function UnsentWritesWarning(): ReactElement | null {
  const writeCount = usePendingWriteCount();
  if (writeCount === 0) return null;
  const summary = writeCount === 1 ? "1 change hasn't" : `${writeCount} changes haven't`;
  return (
    <InlineAlert
      tone="warning"
      icon={CloudOff}
      message={`${summary} synced yet. Syncing resumes only when you sign in to this account on this phone again.`}
    />
  );
}
