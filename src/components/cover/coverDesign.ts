import { COVER_PALETTES, type CoverPalette } from '@/theme/coverPalettes';

import { getCoverOptions, SERIES_PATTERNS } from './coverOptions';
import type { CoverPatternName } from './patterns/coverPatterns';
import { createRandom } from './random';

/** The fields of the API's book that a cover needs. */
export interface CoverBook {
  id: string;
  title: string;
  authors: readonly string[];
  categories: readonly string[];
  is_fiction: boolean | null;
  series_name?: string | null;
  cover_url?: string | null;
}

export interface CoverDesign {
  palette: CoverPalette;
  pattern: CoverPatternName;
}

const CENTERED_PATTERNS: ReadonlySet<CoverPatternName> = new Set([
  'columns',
  'compass',
  'crescent',
  'eye',
  'flower',
  'harlequin',
  'keyhole',
  'lancets',
  'maze',
  'planet',
  'sprig',
  'sunburst',
  'towers',
]);

export function getCoverPalette(book: CoverBook): CoverPalette {
  const { palettes } = getCoverOptions(book.categories);
  return COVER_PALETTES[createRandom(`palette:${book.id}`).pickItem(palettes)];
}

function getCoverPattern(book: CoverBook): CoverPatternName {
  return book.series_name
    ? createRandom(`series:${book.series_name}`).pickItem(SERIES_PATTERNS)
    : createRandom(`pattern:${book.id}`).pickItem(getCoverOptions(book.categories).patterns);
}

export function getCoverDesign(book: CoverBook): CoverDesign {
  return { palette: getCoverPalette(book), pattern: getCoverPattern(book) };
}

/** Text is centred above an emblem, and flush left above any other pattern. */
export function hasCenteredText({ pattern }: CoverDesign): boolean {
  return CENTERED_PATTERNS.has(pattern);
}
