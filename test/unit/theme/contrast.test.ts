import { COLORS, SLOT_COLORS } from '@/theme/colors';
import { getContrastRatio } from '@/theme/contrast';
import { COVER_PALETTES } from '@/theme/coverPalettes';

const SURFACES = ['background', 'card', 'raised', 'pressed', 'field', 'track'] as const;

const BACKGROUNDS_BY_TEXT_COLOR = [
  ['text', [...SURFACES, 'accentTint']],
  ['textSecondary', [...SURFACES, 'accentTint']],
  ['accentText', [...SURFACES, 'accentTint']],
  ['successText', [...SURFACES, 'successTint']],
  ['warningText', [...SURFACES, 'warningTint']],
  ['errorText', [...SURFACES, 'errorTint']],
  ['onAccent', ['accent', 'accentPressed', 'danger', 'dangerPressed']],
  ['onFill', ['success', 'warning', 'error']],
] as const;

test('the contrast ratio matches the WCAG reference values', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(COLORS))('%s scheme', (_scheme, colors) => {
  test.each(BACKGROUNDS_BY_TEXT_COLOR)(
    '%s reaches 4.5:1 on its backgrounds',
    (text, backgrounds) => {
      const failures = backgrounds.filter(
        (name) => getContrastRatio(colors[text], colors[name]) < 4.5,
      );
      expect(failures).toEqual([]);
    },
  );

  test.each(Object.entries(SLOT_COLORS))('the %s badge reaches 4.5:1', (_slot, fill) => {
    expect(getContrastRatio(colors.onFill, fill)).toBeGreaterThanOrEqual(4.5);
  });

  test('stars reach 3:1 on the background', () => {
    expect(getContrastRatio(colors.star, colors.background)).toBeGreaterThanOrEqual(3);
  });
});

test.each(Object.entries(COVER_PALETTES))(
  'text on the %s cover reaches 4.5:1',
  (_name, palette) => {
    expect(getContrastRatio(palette.text, palette.background)).toBeGreaterThanOrEqual(4.5);
  },
);
