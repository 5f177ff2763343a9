import { COVER_PALETTES, type CoverPalette } from '@/theme/coverPalettes';

import { getCoverOptions, SERIES_PATTERNS } from './coverOptions';
import type { CoverPatternName } from './patterns/coverPatterns';
import { createRandom } from './random';
import { findKeywordPalette, findKeywordPattern } from './titleKeywords';

/** The fields of the API's book that a cover needs. */
export interface CoverBook {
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

/** Omits the id, so that a draft or an illustration has the same cover as the stored book. */
export function getCoverSeed({ title, authors }: CoverBook): string {
  return `${title}:${authors[0] ?? ''}`;
}

export function getCoverPalette(book: CoverBook): CoverPalette {
  const { palettes } = getCoverOptions(book.categories);
  const random = createRandom(`palette:${getCoverSeed(book)}`);
  return COVER_PALETTES[findKeywordPalette(book.title) ?? random.pickItem(palettes)];
}

function getCoverPattern(book: CoverBook): CoverPatternName {
  const { series_name: seriesName } = book;
  const patterns = seriesName ? SERIES_PATTERNS : getCoverOptions(book.categories).patterns;
  const random = createRandom(`pattern:${seriesName ?? getCoverSeed(book)}`);
  return findKeywordPattern(seriesName ?? book.title) ?? random.pickItem(patterns);
}

export function getCoverDesign(book: CoverBook): CoverDesign {
  return { palette: getCoverPalette(book), pattern: getCoverPattern(book) };
}

/** Text is centred above an emblem, and flush left above any other pattern. */
export function hasCenteredText({ pattern }: CoverDesign): boolean {
  return CENTERED_PATTERNS.has(pattern);
}
