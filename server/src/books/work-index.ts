import getEditDistance from 'damerau-levenshtein';

import {
  getAuthorKey,
  getNameParts,
  getTitleKey,
  splitSeriesSuffix,
  splitSubtitle,
} from './book-text.js';

export interface Work {
  title: string;
  alternative_titles?: readonly string[];
  authors: readonly string[];
}

export interface WorkMatch<T> {
  work: T;
  /** 0 for equal titles, 1 for equal alternative titles, 2 if one title adds a subtitle. */
  distance: number;
}

interface TitleVariant {
  key: string;
  distance: number;
}

const SUBTITLE_DISTANCE = 2;
const MIN_TRANSLITERATED_LENGTH = 7;

/** Finds the records of a work by title and author. Both must agree. */
export class WorkIndex<T extends Work> {
  private readonly entriesByKey = new Map<string, WorkMatch<T>[]>();

  constructor(works: Iterable<T>) {
    for (const work of works) {
      for (const { key, distance } of getTitleVariants(work)) {
        const entries = this.entriesByKey.get(key) ?? [];
        entries.push({ work, distance });
        this.entriesByKey.set(key, entries);
      }
    }
  }

  /** Returns the matches of `query`, closest first. Titles may carry a series suffix. */
  findMatches(query: Work): WorkMatch<T>[] {
    const distances = new Map<T, number>();
    for (const variant of getTitleVariants(query)) {
      for (const { work, distance } of this.entriesByKey.get(variant.key) ?? []) {
        // "Batman: Hush" and "Batman: Year One" share only a main title.
        const hasTwoSubtitles = Math.min(distance, variant.distance) === SUBTITLE_DISTANCE;
        if (!hasTwoSubtitles && hasCommonAuthor(work, query)) {
          const matchDistance = Math.max(distance, variant.distance);
          distances.set(work, Math.min(matchDistance, distances.get(work) ?? Infinity));
        }
      }
    }
    return [...distances]
      .map(([work, distance]) => ({ work, distance }))
      .sort((left, right) => left.distance - right.distance);
  }
}

/** Tolerates initials, middle names, the order of names and one letter of transliteration. */
export function isSameAuthor(leftName: string, rightName: string): boolean {
  const left = getNameParts(leftName);
  const right = getNameParts(rightName);
  if (
    getAuthorKey(leftName) === getAuthorKey(rightName) ||
    containsName(left, right) ||
    containsName(right, left)
  ) {
    return true;
  }
  const [leftGivenName = '', rightGivenName = ''] = [left[0], right[0]];
  return (
    (leftGivenName.startsWith(rightGivenName) || rightGivenName.startsWith(leftGivenName)) &&
    isSameSurname(left.at(-1) ?? '', right.at(-1) ?? '')
  );
}

/** "Miguel de Cervantes Saavedra" contains "Miguel de Cervantes", and "Liu Cixin" "Cixin Liu". */
function containsName(parts: readonly string[], otherParts: readonly string[]): boolean {
  const words = otherParts.filter((part) => part.length > 1);
  return words.length >= 2 && otherParts.every((part) => parts.includes(part));
}

function isSameSurname(left: string, right: string): boolean {
  return (
    left === right ||
    (left.length >= MIN_TRANSLITERATED_LENGTH && getEditDistance(left, right).steps === 1)
  );
}

function hasCommonAuthor(left: Work, right: Work): boolean {
  return left.authors.some((name) => right.authors.some((other) => isSameAuthor(name, other)));
}

function getTitleVariants(work: Work): TitleVariant[] {
  return [work.title, ...(work.alternative_titles ?? [])].flatMap((text, index) => {
    const { title } = splitSeriesSuffix(text);
    const { mainTitle, isDerivedWork } = splitSubtitle(title);
    const variants = [{ key: getTitleKey(title), distance: index === 0 ? 0 : 1 }];
    if (mainTitle !== title && !isDerivedWork) {
      variants.push({ key: getTitleKey(mainTitle), distance: SUBTITLE_DISTANCE });
    }
    return variants;
  });
}
