import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { BUTTON_HEIGHTS } from '@/components/Button';
import { COVER_HEIGHT_RATIO } from '@/components/cover/Cover';
import { useHasLargeText } from '@/components/useHasLargeText';
import { spacing } from '@/theme/tokens';

const MIN_INLINE_ACTIONS_WIDTH = 370;
const MIN_ACTION_ICONS_WIDTH = 390;
const MIN_LARGE_COVER_WIDTH = 410;
const MAX_FIXED_HEIGHT_FONT_SCALE = 1.05;

interface CardLayout {
  coverWidth: number;
  /** Shared by every state of a slot, so that replacing one card does not move the others. */
  contentHeight: number;
  /** The actions have a row of their own below the cover. */
  isStacked: boolean;
  /** Large text needs the card's full width, so the cover goes above it. */
  flexDirection: 'row' | 'column';
  hasDismissIcon: boolean;
  /** The card grows with its text instead of truncating it. */
  hasFluidHeight: boolean;
}

export function useCardLayout(): CardLayout {
  const { width } = useSafeAreaFrame();
  const hasLargeText = useHasLargeText();
  const hasFluidHeight = useWindowDimensions().fontScale > MAX_FIXED_HEIGHT_FONT_SCALE;
  const isStacked = hasFluidHeight || width < MIN_INLINE_ACTIONS_WIDTH;
  const inlineCoverWidth = width < MIN_LARGE_COVER_WIDTH ? 96 : 106;
  const coverWidth = isStacked ? 80 : inlineCoverWidth;
  const actionsHeight = isStacked ? spacing.sm + BUTTON_HEIGHTS.compact : 0;
  return {
    coverWidth,
    contentHeight: coverWidth * COVER_HEIGHT_RATIO + actionsHeight,
    isStacked,
    flexDirection: hasLargeText ? 'column' : 'row',
    hasDismissIcon: isStacked || width >= MIN_ACTION_ICONS_WIDTH,
    hasFluidHeight,
  };
}
