import getEditDistance from 'damerau-levenshtein';

import { normalizeText } from './book-text.js';

export interface AuthorName {
  /** The normalized words, without affixes such as "Jr.". */
  parts: string[];
  joinedParts: string;
  givenName: string;
  surname: string;
}

const NAME_AFFIXES = new Set(['jr', 'sr', 'ii', 'iii', 'phd', 'md', 'dr', 'sir']);
const MIN_TRANSLITERATED_LENGTH = 7;

export function parseAuthorName(name: string): AuthorName {
  const words = normalizeText(name).split(' ');
  const significantWords = words.filter((word) => !NAME_AFFIXES.has(word));
  const parts = significantWords.length > 0 ? significantWords : words;
  return {
    parts,
    joinedParts: parts.join(''),
    givenName: parts[0] ?? '',
    surname: parts.at(-1) ?? '',
  };
}

/** Tolerates initials, middle names, the order of names and one letter of transliteration. */
export function isSameAuthor(left: AuthorName, right: AuthorName): boolean {
  if (
    left.joinedParts === right.joinedParts ||
    containsName(left, right) ||
    containsName(right, left)
  ) {
    return true;
  }
  return (
    (left.givenName.startsWith(right.givenName) || right.givenName.startsWith(left.givenName)) &&
    isSameSurname(left.surname, right.surname)
  );
}

/** "Miguel de Cervantes Saavedra" contains "Miguel de Cervantes", and "Liu Cixin" "Cixin Liu". */
function containsName(name: AuthorName, { parts }: AuthorName): boolean {
  return (
    parts.every((part) => name.parts.includes(part)) &&
    parts.filter((part) => part.length > 1).length >= 2
  );
}

function isSameSurname(left: string, right: string): boolean {
  return (
    left === right ||
    (Math.min(left.length, right.length) >= MIN_TRANSLITERATED_LENGTH &&
      Math.abs(left.length - right.length) <= 1 &&
      getEditDistance(left, right).steps === 1)
  );
}
