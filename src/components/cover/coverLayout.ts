import type { CoverBook } from './coverDesign';
import { fitText, type FittedText, type TextBox } from './fitText';
import type { CoverFont } from './fontMetrics';
import { CANVAS_WIDTH, PATTERN_TOP } from './patterns/shapes';

// Lengths are canvas units unless the name says otherwise.
export const TEXT_LEFT = 12;
export const TEXT_TOP = 11;
export const AUTHOR_GAP = 4;

const TEXT_RIGHT = 9;
export const TEXT_WIDTH = CANVAS_WIDTH - TEXT_LEFT - TEXT_RIGHT;
const TEXT_HEIGHT = PATTERN_TOP - TEXT_TOP - 4;

const MIN_POINTS_FOR_AUTHOR = 72;
const MIN_POINTS_FOR_SMALL_AUTHOR = 160;
const SHORT_TITLE_LENGTH = 5;

// Fraunces and Space Grotesk have Latin glyphs only. Geist adds Cyrillic and Greek.
const NON_LATIN_PATTERN = /[\u0370-\u1dff\u2e80-\ud7ff]/;

export type CoverTextBlock = FittedText & Pick<TextBox, 'font' | 'tracking' | 'lineHeight'>;

interface CoverLayout {
  title: CoverTextBlock;
  author: CoverTextBlock | null;
}

function fitBlock(text: string, box: Omit<TextBox, 'width'>): CoverTextBlock {
  const { font, tracking, lineHeight } = box;
  return { font, tracking, lineHeight, ...fitText(text, { ...box, width: TEXT_WIDTH }) };
}

function selectTitleFont({ title, is_fiction }: CoverBook): CoverFont {
  if (NON_LATIN_PATTERN.test(title)) return 'semibold';
  return is_fiction ? 'serif' : 'display';
}

/** Fits the title and first author above the pattern. Thumbnails omit the author as illegible. */
export function layOutCover(book: CoverBook, widthInPoints: number): CoverLayout {
  const [authorName] = book.authors;
  const author =
    authorName && widthInPoints >= MIN_POINTS_FOR_AUTHOR
      ? fitBlock(authorName.toUpperCase(), {
          font: 'monoMedium',
          tracking: 0.06,
          lineHeight: 1.3,
          maxFontSize: widthInPoints >= MIN_POINTS_FOR_SMALL_AUTHOR ? 4.6 : 5.6,
          height: 12,
        })
      : null;

  const title = fitBlock(book.title, {
    font: selectTitleFont(book),
    tracking: -0.015,
    lineHeight: 1.12,
    maxFontSize: book.title.length <= SHORT_TITLE_LENGTH ? 26 : 19,
    height: author ? TEXT_HEIGHT - AUTHOR_GAP - author.height : TEXT_HEIGHT,
  });

  return { title, author };
}
