import type { ReactElement } from 'react';

import { Backdrop } from '@/components/Backdrop';
import { getCoverPalette, type CoverBook } from '@/components/cover/coverDesign';
import { useTheme } from '@/theme/ThemeProvider';

import { getBackdropOpacity } from './getBackdropOpacity';

// A stronger tint has the colour of a dark or a pale cover, and hides its edges.
const MAX_TINT_OPACITIES = { dark: 0.35, light: 0.2 };

interface BookBackdropProps {
  book: CoverBook;
  isVisible: boolean;
}

export function BookBackdrop({ book, isVisible }: BookBackdropProps): ReactElement {
  const { colors, scheme } = useTheme();
  const tint = getCoverPalette(book).base;
  const opacity = Math.min(getBackdropOpacity(tint, colors), MAX_TINT_OPACITIES[scheme]);
  return <Backdrop color={tint} opacity={opacity} isVisible={isVisible} />;
}
