import {
  formatPublication,
  formatRatingCount,
  formatSeriesPosition,
} from '@/features/bookDetail/formatBookFacts';
import { getBackdropOpacity } from '@/features/bookDetail/getBackdropOpacity';
import { COLORS } from '@/theme/colors';
import { blendColors, getContrastRatio } from '@/theme/contrast';
import { COVER_PALETTES } from '@/theme/coverPalettes';

import { EMMA } from '../../support/books';

test.each([
  [1, '1 rating'],
  [999, '999 ratings'],
  [1000, '1K ratings'],
  [4540, '4.5K ratings'],
  [420_000, '420K ratings'],
  [999_600, '1M ratings'],
  [1_240_000, '1.2M ratings'],
])('a rating count of %i reads "%s"', (count, expected) => {
  expect(formatRatingCount(count)).toBe(expected);
});

test.each([
  [-700, 1200, '700 BCE · 1,200 pages'],
  [null, 245, '245 pages'],
  [null, null, ''],
])('year %s and page count %s read "%s"', (published_year, page_count, expected) => {
  expect(formatPublication({ ...EMMA, published_year, page_count })).toBe(expected);
});

test('a series without an index shows its name alone', () => {
  expect(formatSeriesPosition({ ...EMMA, series_name: 'Earthsea' })).toBe('Earthsea');
});

test('blendColors interpolates each channel', () => {
  expect(blendColors('#FF0080', '#001000', 0.25)).toBe('#400c20');
});

test.each(Object.entries(COLORS))(
  'every %s backdrop is tinted and keeps text at 4.5:1',
  (_scheme, colors) => {
    for (const { base } of Object.values(COVER_PALETTES)) {
      const opacity = getBackdropOpacity(base, colors);
      const backdrop = blendColors(base, colors.background, opacity);
      expect(opacity).toBeGreaterThanOrEqual(0.15);
      for (const textColor of [colors.text, colors.textSecondary, colors.accentText]) {
        expect(getContrastRatio(textColor, backdrop)).toBeGreaterThanOrEqual(4.5);
      }
    }
  },
);
