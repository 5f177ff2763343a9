import { COVER_PALETTES } from '@/theme/coverPalettes';

import type { CoverBook, CoverDesign } from './coverDesign';

/** Returns `Cover` props for a decorative novel with a fixed design. */
export function createIllustrationCover(
  title: string,
  author: string,
  paletteName: keyof typeof COVER_PALETTES,
  pattern: CoverDesign['pattern'],
): { book: CoverBook; design: CoverDesign } {
  return {
    book: { id: title, title, authors: [author], categories: [], is_fiction: true },
    design: { palette: COVER_PALETTES[paletteName], pattern },
  };
}
