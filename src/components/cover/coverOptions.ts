import type { CoverPaletteName } from '@/theme/coverPalettes';

import type { CoverPatternName } from './patterns/coverPatterns';

type NonEmptyArray<Item> = readonly [Item, ...Item[]];

interface CoverOptions {
  patterns: NonEmptyArray<CoverPatternName>;
  palettes: NonEmptyArray<CoverPaletteName>;
}

/** Volumes of a series can differ in main subject, so their patterns must suit any subject. */
export const SERIES_PATTERNS: CoverOptions['patterns'] = [
  'arches',
  'sunburst',
  'chevrons',
  'pines',
  'quadrants',
  'triangles',
  'sunset',
  'mountains',
  'hills',
  'waves',
  'compass',
  'crescent',
  'maze',
  'doorway',
  'ridgelines',
  'stripes',
  'stairs',
  'petals',
  'sprig',
  'lancets',
];

const DEFAULT_OPTIONS: CoverOptions = {
  patterns: [
    'arches',
    'waves',
    'sunset',
    'hills',
    'quadrants',
    'petals',
    'sprig',
    'flower',
    'overlap',
    'doorway',
    'scallops',
    'stripes',
    'stairs',
    'harlequin',
    'triangles',
    'crescent',
    'sunburst',
    'ridgelines',
  ],
  palettes: [
    'midnight',
    'lagoon',
    'oxblood',
    'forest',
    'aubergine',
    'charcoal',
    'cobalt',
    'plum',
    'petrol',
    'espresso',
    'olive',
    'slate',
    'vermilion',
    'emerald',
    'violet',
    'parchment',
    'blush',
    'mustard',
    'sky',
    'sage',
    'lilac',
    'apricot',
    'ivory',
    'mint',
    'rose',
  ],
};

// The first match wins, so "Historical fantasy" is fantasy and "Science fiction" is not science.
// prettier-ignore
const SUBJECT_OPTIONS: readonly (CoverOptions & { subject: RegExp })[] = [
  {
    subject: /horror|gothic|ghost|vampire|witch|dark fantasy|paranormal/i,
    patterns: [
      'lancets', 'crescent', 'eye', 'pines', 'doorway', 'keyhole', 'harlequin', 'towers', 'arches',
    ],
    palettes: [
      'charcoal', 'oxblood', 'aubergine', 'midnight', 'forest', 'plum', 'petrol', 'espresso',
      'parchment', 'slate', 'vermilion', 'sage',
    ],
  },
  {
    subject: /mystery|detective|whodunit|crime|noir|police|thriller|spy|heist/i,
    patterns: [
      'keyhole', 'eye', 'maze', 'skyline', 'doorway', 'stairs', 'harlequin', 'chevrons',
      'triangles', 'ridgelines', 'pines',
    ],
    palettes: [
      'charcoal', 'oxblood', 'midnight', 'petrol', 'vermilion', 'mustard', 'slate', 'parchment',
      'forest', 'cobalt', 'ivory', 'plum', 'emerald', 'sky',
    ],
  },
  {
    subject: /dystopia|apocalyptic|speculative|cyberpunk|alternate history/i,
    patterns: [
      'eye', 'skyline', 'sunset', 'maze', 'dots', 'sunburst', 'stairs', 'ridgelines', 'triangles',
    ],
    palettes: [
      'charcoal', 'vermilion', 'petrol', 'mustard', 'slate', 'espresso', 'olive', 'ivory',
      'apricot', 'midnight', 'oxblood', 'violet',
    ],
  },
  {
    subject: /science fiction|space|first contact|time travel/i,
    patterns: [
      'orbits', 'planet', 'sunset', 'ridgelines', 'sunburst', 'hills', 'maze', 'stripes', 'dots',
    ],
    palettes: [
      'midnight', 'aubergine', 'petrol', 'cobalt', 'violet', 'charcoal', 'lagoon', 'vermilion',
      'apricot', 'mustard', 'plum', 'sky', 'slate',
    ],
  },
  {
    subject: /fantasy|magic school|dragon|fairy|myth/i,
    patterns: [
      'towers', 'crescent', 'mountains', 'compass', 'doorway', 'pines', 'lancets', 'sunburst',
      'arches', 'waves', 'hills',
    ],
    palettes: [
      'forest', 'midnight', 'aubergine', 'oxblood', 'plum', 'lagoon', 'emerald', 'violet',
      'parchment', 'espresso', 'petrol', 'sage', 'blush', 'mustard', 'cobalt',
    ],
  },
  {
    subject: /romance|romantic|love|manners|relationships|uplifting/i,
    patterns: [
      'flower', 'overlap', 'scallops', 'petals', 'sunset', 'sprig', 'arches', 'waves', 'quadrants',
      'stripes',
    ],
    palettes: [
      'blush', 'rose', 'lilac', 'apricot', 'mint', 'sky', 'plum', 'oxblood', 'ivory', 'vermilion',
      'emerald', 'mustard', 'sage',
    ],
  },
  {
    subject: /children|picture book|young adult|comic|humor|satire|graphic/i,
    patterns: [
      'arches', 'sailboat', 'crescent', 'flower', 'quadrants', 'petals', 'hills', 'stripes',
      'sunburst', 'harlequin', 'triangles', 'overlap', 'dots',
    ],
    palettes: [
      'mustard', 'sky', 'mint', 'apricot', 'rose', 'midnight', 'cobalt', 'vermilion', 'emerald',
      'violet', 'blush', 'lagoon', 'ivory',
    ],
  },
  {
    subject: /the sea|adventure|exploration|travel|survival/i,
    patterns: ['waves', 'mountains', 'compass', 'pines', 'sunset', 'hills', 'ridgelines'],
    palettes: [
      'lagoon', 'midnight', 'sky', 'cobalt', 'parchment', 'apricot', 'petrol', 'mint', 'slate',
      'ivory', 'emerald', 'mustard',
    ],
  },
  {
    subject: /nature|biology|environment|animals|western|southern|food|health/i,
    patterns: ['sprig', 'hills', 'pines', 'mountains', 'sunset', 'flower', 'petals', 'sunburst'],
    palettes: [
      'forest', 'sage', 'olive', 'emerald', 'parchment', 'mint', 'apricot', 'espresso', 'mustard',
      'lagoon', 'sky', 'vermilion',
    ],
  },
  {
    subject: /memoir|essays/i,
    patterns: [
      'sprig', 'doorway', 'hills', 'overlap', 'stripes', 'petals', 'sunset', 'ridgelines', 'stairs',
      'waves', 'quadrants', 'flower', 'dots', 'sunburst',
    ],
    palettes: DEFAULT_OPTIONS.palettes,
  },
  {
    subject: /ancient|politics|world history|philosophy$/i,
    patterns: ['columns', 'compass', 'maze', 'arches', 'stairs', 'triangles', 'doorway'],
    palettes: [
      'parchment', 'oxblood', 'midnight', 'olive', 'espresso', 'slate', 'ivory', 'forest',
      'vermilion', 'mustard', 'charcoal', 'sage', 'lagoon', 'blush',
    ],
  },
  {
    subject: /histor|war |politic|biography/i,
    patterns: [
      'sprig', 'waves', 'compass', 'chevrons', 'lancets', 'arches', 'triangles', 'doorway',
      'sunset', 'stairs', 'hills',
    ],
    palettes: [
      'parchment', 'oxblood', 'midnight', 'olive', 'espresso', 'slate', 'ivory', 'forest',
      'vermilion', 'mustard', 'charcoal', 'sage', 'lagoon', 'blush',
    ],
  },
  {
    subject: /business|econom|money|leadership|productivity|self-help/i,
    patterns: [
      'bars', 'stairs', 'dots', 'chevrons', 'stripes', 'sunburst', 'overlap', 'mountains',
      'triangles', 'maze',
    ],
    palettes: [
      'ivory', 'mustard', 'cobalt', 'emerald', 'vermilion', 'midnight', 'sky', 'mint', 'charcoal',
      'apricot', 'violet', 'lagoon', 'lilac',
    ],
  },
  {
    subject: /science|mathematics|technology|psychology|medicine/i,
    patterns: [
      'orbits', 'dots', 'overlap', 'maze', 'ridgelines', 'eye', 'triangles', 'quadrants', 'stripes',
      'stairs',
    ],
    palettes: [
      'ivory', 'cobalt', 'midnight', 'petrol', 'mustard', 'sky', 'violet', 'vermilion', 'mint',
      'charcoal', 'lilac', 'parchment', 'emerald', 'blush',
    ],
  },
];

export function getCoverOptions(categories: readonly string[]): CoverOptions {
  const mainSubject = categories.find((category) => !/^(non-?)?fiction$/i.test(category)) ?? '';
  return SUBJECT_OPTIONS.find(({ subject }) => subject.test(mainSubject)) ?? DEFAULT_OPTIONS;
}
