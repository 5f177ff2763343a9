import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useHasLargeText } from '@/components/useHasLargeText';

const NARROW_FRAME_WIDTH = 360;

interface HeroLayout {
  coverWidth: number;
  isNarrow: boolean;
  /** Large text needs the full width, so it goes below the cover. */
  isStacked: boolean;
}

export function useHeroLayout(): HeroLayout {
  const isNarrow = useSafeAreaFrame().width < NARROW_FRAME_WIDTH;
  const isStacked = useHasLargeText();
  return { coverWidth: isNarrow ? 104 : 132, isNarrow, isStacked };
}
