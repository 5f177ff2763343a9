import { useCallback } from 'react';

import { showToast } from '@/components/toast/toastStore';
import { trackEvent } from '@/features/analytics/analytics';
import { usePlatformServices } from '@/platform/PlatformServicesContext';

/** Returns a function that opens the system share sheet with `text`. */
export function useShare(eventName: 'book_shared' | 'set_shared'): (text: string) => void {
  const { shareText } = usePlatformServices();
  return useCallback(
    (text) => {
      shareText(text).then(
        () => trackEvent(eventName),
        () => showToast({ message: "Couldn't open sharing. Try again.", tone: 'error' }),
      );
    },
    [shareText, eventName],
  );
}
