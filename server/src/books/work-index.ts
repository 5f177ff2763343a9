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

/** A subtitle that names an adaptation, a companion or a part, and so a different work. */
const DERIVED_WORK_SUBTITLE =
  /\b(graphic novel|manga|screenplay|companion|workbook|cookbook|coloring|study guide|summary|sequel|prequel|novella|short story|box(ed)? set|trilogy|young readers|(vol(ume)?|part|book)\.? (\d+|[ivx]+|two|three|four|five))\b/i;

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
    left.toSorted().join() === right.toSorted().join()
  ) {
    return true;
  }
  const [leftGivenName = '', rightGivenName = ''] = [left[0], right[0]];
  return (
    (leftGivenName.startsWith(rightGivenName) || rightGivenName.startsWith(leftGivenName)) &&
    isSameSurname(left.at(-1) ?? '', right.at(-1) ?? '')
  );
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
    const { mainTitle, subtitle } = splitSubtitle(title);
    const variants = [{ key: getTitleKey(title), distance: index === 0 ? 0 : 1 }];
    if (subtitle && !DERIVED_WORK_SUBTITLE.test(subtitle)) {
      variants.push({ key: getTitleKey(mainTitle), distance: SUBTITLE_DISTANCE });
    }
    return variants;
  });
}
