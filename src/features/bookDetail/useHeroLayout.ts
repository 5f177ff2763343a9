import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { fontScaleLimits } from '@/theme/typography';

const NARROW_FRAME_WIDTH = 360;

interface HeroLayout {
  coverWidth: number;
  isNarrow: boolean;
  /** Large text needs the full width, so it goes below the cover. */
  isStacked: boolean;
}

export function useHeroLayout(): HeroLayout {
  const isNarrow = useSafeAreaFrame().width < NARROW_FRAME_WIDTH;
  const isStacked = useWindowDimensions().fontScale > fontScaleLimits.compact;
  return { coverWidth: isNarrow ? 104 : 132, isNarrow, isStacked };
}
