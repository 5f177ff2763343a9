import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Cover } from '@/components/cover/Cover';
import { getCoverDesign, type CoverBook } from '@/components/cover/coverDesign';
import { layOutCover } from '@/components/cover/coverLayout';
import { measureText } from '@/components/cover/fontMetrics';
import { COVER_PATTERNS } from '@/components/cover/patterns/coverPatterns';
import { createRandom } from '@/components/cover/random';

const HIDDEN = { includeHiddenElements: true };
const LONG_TITLE =
  'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner: Who Lived Eight and Twenty Years Alone!';

function createBook(overrides: Partial<CoverBook> = {}): CoverBook {
  return {
    title: 'Rebecca',
    authors: ['Daphne du Maurier'],
    categories: ['Gothic mystery'],
    is_fiction: true,
    ...overrides,
  };
}

describe.each([56, 96, 280])('at %i points', (width) => {
  describe.each(['Frankenstein', 'It', LONG_TITLE, 'Преступление и наказание', 'W'.repeat(60)])(
    '%s',
    (text) => {
      const { title, author } = layOutCover(createBook({ title: text }), width);

      test('keeps every word whole', () => {
        expect(title.lines.join(' ')).toBe(text);
      });

      test('fits between the margins', () => {
        const lineWidths = title.lines.map((line) => measureText(line, title.font, title.tracking));
        expect(Math.max(...lineWidths) * title.fontSize).toBeLessThan(79.01);
      });

      test('ends above the pattern', () => {
        expect(title.height + (author?.height ?? 0)).toBeLessThanOrEqual(57);
      });
    },
  );
});

test.each([
  ['The Shadow of the Wind', ['The Shadow', 'of the Wind']],
  ['ノルウェイの森', ['ノルウェイ', 'の森']],
  ['三体：黑暗森林', ['三体：黑', '暗森林']],
  ['  ', []],
])('breaks "%s" into balanced lines', (title, expectedLines) => {
  expect(layOutCover(createBook({ title }), 120).title.lines).toEqual(expectedLines);
});

test.each([
  [{ is_fiction: true }, 'serif'],
  [{ is_fiction: false }, 'display'],
  [{ title: 'Война и мир' }, 'semibold'],
])('a book with %j uses the %s font', (overrides, expectedFont) => {
  expect(layOutCover(createBook(overrides), 120).title.font).toBe(expectedFont);
});

test('a book keeps its design when its other fields change', () => {
  expect(getCoverDesign(createBook({ categories: ['Gothic mystery', 'Classics'] }))).toEqual(
    getCoverDesign(createBook()),
  );
});

test.each([
  ['The Old Man and the Sea', 'waves'],
  ['A Walk in the Woods', 'pines'],
  ['The Season of Stars', 'orbits'],
])('a whole keyword in "%s" selects the %s pattern', (title, expectedPattern) => {
  expect(getCoverDesign(createBook({ title })).pattern).toBe(expectedPattern);
});

test('a colour in the title selects the palette', () => {
  expect(getCoverDesign(createBook({ title: 'The Color Purple' })).palette.background).toBe(
    '#5436B0',
  );
});

test('volumes of a series share one pattern across subjects', () => {
  const patterns = ['Fantasy', 'Horror', 'Romance', 'Classics'].map(
    (subject) =>
      getCoverDesign(createBook({ title: subject, categories: [subject], series_name: 'Earthsea' }))
        .pattern,
  );
  expect(new Set(patterns).size).toBe(1);
});

test('the main subject narrows the patterns', () => {
  const categories = ['Non-fiction', 'Exploration', 'Memoir'];
  const patterns = Array.from(
    { length: 200 },
    (_, index) => getCoverDesign(createBook({ title: `Book ${index}`, categories })).pattern,
  );
  expect([...new Set(patterns)].sort()).toEqual([
    'compass',
    'hills',
    'mountains',
    'pines',
    'ridgelines',
    'sunset',
    'waves',
  ]);
});

test.each(Object.entries(COVER_PATTERNS))(
  '%s draws at most five valid paths',
  (_name, drawPattern) => {
    for (const seed of ['a', 'b', 'c', 'd', 'e']) {
      const layers = drawPattern(createRandom(seed));
      expect(layers.length).toBeLessThanOrEqual(5);
      expect(layers.map((layer) => layer.path).join('')).toMatch(/^M[\d .\-MLAQVZ]+$/);
    }
  },
);

test('the title ignores the system font scale', () => {
  render(<Cover book={createBook()} width={120} />);
  expect(screen.getByText('Rebecca', HIDDEN)).toHaveProp('allowFontScaling', false);
});

describe('with a cover_url', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    render(<Cover book={createBook({ cover_url: 'https://example.com/a.jpg' })} width={120} />);
  });
  afterEach(() => jest.useRealTimers());

  test.each([
    ['load', 1],
    ['error', 0],
  ])('the %s event leaves the image at opacity %i', (eventName, opacity) => {
    fireEvent(screen.getByTestId('cover-image', HIDDEN), eventName);
    act(() => jest.advanceTimersByTime(500));
    expect(screen.getByTestId('cover-image-layer', HIDDEN)).toHaveAnimatedStyle({
      opacity,
    });
  });
});
