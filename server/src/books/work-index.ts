import { type AuthorName, isSameAuthor, parseAuthorName } from './author-name.js';
import { getTitleKey, splitSeriesSuffix, splitSubtitle } from './book-text.js';

interface Work {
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

/** Finds the records of a work by title and author. Both must agree. */
export class WorkIndex<T extends Work> {
  private readonly entriesByKey = new Map<string, (WorkMatch<T> & { names: AuthorName[] })[]>();

  constructor(works: Iterable<T>) {
    for (const work of works) {
      const names = work.authors.map(parseAuthorName);
      for (const { key, distance } of getTitleVariants(work)) {
        const entries = this.entriesByKey.get(key) ?? [];
        entries.push({ work, distance, names });
        this.entriesByKey.set(key, entries);
      }
    }
  }

  /** Returns the matches of `query`, closest first. Titles may carry a series suffix. */
  findMatches(query: Work): WorkMatch<T>[] {
    const queryNames = query.authors.map(parseAuthorName);
    const distances = new Map<T, number>();
    for (const variant of getTitleVariants(query)) {
      for (const { work, distance, names } of this.entriesByKey.get(variant.key) ?? []) {
        // "Batman: Hush" and "Batman: Year One" share only a main title.
        const hasTwoSubtitles = Math.min(distance, variant.distance) === SUBTITLE_DISTANCE;
        if (!hasTwoSubtitles && hasCommonAuthor(names, queryNames)) {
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

function hasCommonAuthor(names: readonly AuthorName[], otherNames: readonly AuthorName[]): boolean {
  return names.some((name) => otherNames.some((other) => isSameAuthor(name, other)));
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
