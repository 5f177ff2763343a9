import type { CoverPaletteName } from '@/theme/coverPalettes';

import type { CoverPatternName } from './patterns/coverPatterns';

/** Each option with its keywords, separated by `|`. The first option with a match wins. */
type KeywordTable<Name> = readonly (readonly [name: Name, keywords: string])[];

const PATTERN_KEYWORDS: KeywordTable<CoverPatternName> = [
  ['waves', 'sea|earthsea|ocean|river|lake|water|wave|tide|shore|whale|moby'],
  ['sailboat', 'boat|ship|voyage|odyssey|island|wreck|shipwreck'],
  ['crescent', 'moon|night|midnight|twilight|dream|sleep'],
  ['planet', 'planet|mars|martian|galaxy|earth'],
  ['orbits', 'star|cosmos|universe|astrophysics|orbital|atomic'],
  ['sunset', 'sun|summer|dawn|evening'],
  ['mountains', 'mountain|height|everest|peak|snow|ring'],
  ['hills', 'dune|hill|valley|prairie|desert|farm'],
  ['pines', 'wood|forest|tree|wild|wilderness|walden'],
  ['flower', 'flower|rose|garden|orchid|bee'],
  ['towers', 'castle|king|kingdom|throne|tower|queen|prince|princess|court|narnia'],
  ['skyline', 'city|town|street|brooklyn|york|london|paris'],
  ['keyhole', 'secret|key|locked|code'],
  ['doorway', 'house|door|room|home|wardrobe'],
  ['eye', 'eye|blink|blindness|seeing|witness'],
  ['maze', 'maze|labyrinth|puzzle'],
  ['columns', 'rome|roman|olympian|empire|republic|iliad'],
  ['compass', 'compass|map|north|journey|travel'],
];

const PALETTE_KEYWORDS: KeywordTable<CoverPaletteName> = [
  ['oxblood', 'blood|scarlet|crimson'],
  ['vermilion', 'red|fire|fahrenheit'],
  ['apricot', 'orange|peach|dune|desert'],
  ['mustard', 'yellow|gold|golden|honey'],
  ['emerald', 'green'],
  ['cobalt', 'blue|bluest'],
  ['violet', 'purple|violet'],
  ['charcoal', 'black'],
  ['ivory', 'white'],
];

function createKeywordFinder<Name>(table: KeywordTable<Name>): (title: string) => Name | undefined {
  const entries = table.map(([name, keywords]) => ({
    name,
    expression: new RegExp(`\\b(${keywords})s?\\b`, 'i'),
  }));
  return (title) => entries.find(({ expression }) => expression.test(title))?.name;
}

export const findKeywordPattern = createKeywordFinder(PATTERN_KEYWORDS);
export const findKeywordPalette = createKeywordFinder(PALETTE_KEYWORDS);
