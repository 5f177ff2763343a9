export type CoverFont = 'serif' | 'display' | 'semibold' | 'monoMedium';

const ASCII_START = 0x20;
const CYRILLIC_START = 0x410;

// Advance widths from the `hmtx` tables in assets/fonts, in hundredths of an em, rounded up.
// ASCII tables cover U+0020 to U+007E; the Cyrillic table covers U+0410 to U+044F.
const ASCII_WIDTHS: Record<CoverFont, readonly number[]> = {
  serif: [
    22, 33, 38, 67, 61, 79, 98, 18, 37, 37, 63, 57, 29, 41, 28, 50, 68, 47, 62, 57, 63, 59, 62, 53,
    62, 63, 28, 29, 52, 57, 52, 54, 92, 74, 71, 71, 80, 67, 62, 77, 86, 41, 52, 80, 64, 93, 78, 80,
    70, 80, 76, 61, 70, 76, 72, 106, 74, 70, 65, 35, 50, 36, 48, 50, 25, 57, 61, 53, 63, 54, 40, 58,
    64, 32, 32, 62, 32, 96, 64, 60, 63, 62, 48, 49, 39, 63, 57, 84, 56, 58, 50, 41, 29, 41, 64,
  ],
  display: [
    26, 29, 50, 64, 61, 77, 60, 29, 40, 39, 54, 62, 29, 44, 29, 39, 65, 45, 60, 61, 64, 60, 62, 56,
    61, 62, 29, 29, 62, 62, 62, 58, 102, 64, 67, 65, 67, 56, 54, 67, 66, 26, 61, 63, 55, 88, 67, 68,
    61, 68, 64, 61, 59, 68, 62, 90, 65, 63, 58, 36, 39, 36, 62, 62, 30, 58, 64, 59, 64, 59, 44, 64,
    62, 27, 27, 56, 27, 86, 62, 62, 64, 64, 40, 53, 46, 62, 55, 79, 60, 62, 52, 46, 26, 46, 62,
  ],
  semibold: [
    24, 25, 38, 56, 66, 82, 68, 20, 31, 31, 43, 57, 23, 42, 23, 51, 69, 43, 65, 64, 65, 66, 62, 54,
    65, 62, 31, 31, 55, 55, 55, 59, 95, 71, 70, 73, 71, 62, 60, 73, 72, 29, 62, 68, 59, 91, 75, 77,
    67, 76, 69, 67, 59, 70, 71, 100, 66, 62, 58, 38, 49, 38, 45, 57, 27, 58, 63, 58, 63, 60, 43, 62,
    61, 27, 31, 63, 30, 90, 61, 61, 63, 63, 41, 56, 43, 60, 59, 84, 63, 57, 57, 41, 29, 41, 53,
  ],
  monoMedium: Array<number>(95).fill(60),
};

const CYRILLIC_WIDTHS: Partial<Record<CoverFont, readonly number[]>> = {
  semibold: [
    71, 68, 70, 56, 81, 62, 98, 65, 75, 75, 67, 74, 91, 72, 77, 72, 67, 73, 61, 67, 89, 66, 78, 71,
    98, 104, 80, 90, 68, 74, 99, 69, 58, 60, 61, 47, 65, 60, 95, 55, 60, 60, 63, 64, 73, 61, 61, 61,
    63, 58, 57, 57, 80, 63, 64, 62, 86, 89, 63, 78, 57, 59, 84, 61,
  ],
  monoMedium: Array<number>(64).fill(60),
};

// Upper estimates for characters outside the tables. A CJK character is 100 wide.
const FALLBACK_WIDTH = 105;
const EMOJI_WIDTH = 140;
const SYMBOLS_START = 0x2600;
const SYMBOLS_END = 0x2bff;

function getCharacterWidth(codePoint: number, font: CoverFont): number {
  const isEmoji = codePoint > 0xffff || (codePoint >= SYMBOLS_START && codePoint <= SYMBOLS_END);
  return (
    ASCII_WIDTHS[font][codePoint - ASCII_START] ??
    CYRILLIC_WIDTHS[font]?.[codePoint - CYRILLIC_START] ??
    (isEmoji ? EMOJI_WIDTH : FALLBACK_WIDTH)
  );
}

/** Returns the width of `text` in ems, without kerning. `tracking` is in ems per character. */
export function measureText(text: string, font: CoverFont, tracking: number): number {
  const baseCharacters = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'");
  let width = 0;
  for (const character of baseCharacters) {
    width += getCharacterWidth(character.codePointAt(0) ?? 0, font) / 100 + tracking;
  }
  return width;
}
