import { useWindowDimensions } from 'react-native';

import { fontScaleLimits } from '@/theme/typography';

/** True when the system font scale is too large for side-by-side layouts. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > fontScaleLimits.compact;
}
