import { isFictionGenre, isNonfictionGenre, type Subject } from '../../books/subjects.js';
import {
  DEFAULT_SUBJECT_WEIGHT,
  REQUIRED_SUBJECTS,
  SUBJECT_WEIGHTS,
  SUPERSEDING_SUBJECTS,
} from './subject-rules.js';
import {
  FICTION_SHELVES,
  NONFICTION_SHELVES,
  type SubjectShelves,
  THEME_SHELVES,
} from './subject-shelves.js';

/** Maps a shelf name to the number of readers who put the book on it. */
export type ShelfCounts = ReadonlyMap<string, number>;

type SubjectCounts = Map<Subject, number>;

const MIN_SUBJECT_COUNT = 3;
const MAX_SUBJECT_COUNT = 6;
const MIN_READER_COUNT = 2;
/** The share of the top score that a subject needs, and that each of the first three needs. */
const MIN_SCORE_SHARE = 0.2;
const MIN_LEADING_SCORE_SHARE = 0.04;
/** A superseded subject stays if it has this share of the stronger one's readers. */
const MIN_COEXISTING_SHARE = 0.55;

/** Few readers shelve genre fiction as "fiction", so its main genres count as well. */
const FICTION_MARKERS = [
  'fiction',
  'novels',
  'historical-fiction',
  'fantasy',
  'romance',
  'science-fiction',
  'manga',
  'picture-books',
];
const NONFICTION_MARKERS = ['non-fiction', 'nonfiction', 'non-fic'];

const FICTION_SUBJECTS = indexByShelf({ ...FICTION_SHELVES, ...THEME_SHELVES });
const NONFICTION_SUBJECTS = indexByShelf({ ...NONFICTION_SHELVES, ...THEME_SHELVES });

/**
 * Returns up to six subjects, the most defining first. A book with no genre among them also gets
 * the marker "Fiction" or "Non-fiction", from which `is_fiction` is derived.
 */
export function deriveCategories(shelves: ShelfCounts): string[] {
  const isFiction = isShelvedAsFiction(shelves);
  const subjects = selectSubjects(
    countSubjects(shelves, isFiction ? FICTION_SUBJECTS : NONFICTION_SUBJECTS),
  );
  const hasGenre = subjects.some(isFiction ? isFictionGenre : isNonfictionGenre);
  return hasGenre ? subjects : [...subjects, isFiction ? 'Fiction' : 'Non-fiction'];
}

function indexByShelf(subjectShelves: SubjectShelves): Map<string, Subject[]> {
  const index = new Map<string, Subject[]>();
  for (const [subject, shelfNames] of Object.entries(subjectShelves)) {
    for (const name of shelfNames.split(' ')) {
      index.set(name, [...(index.get(name) ?? []), subject as Subject]);
    }
  }
  return index;
}

function isShelvedAsFiction(shelves: ShelfCounts): boolean {
  const getCount = (name: string): number => shelves.get(name) ?? 0;
  const nonfictionCount = NONFICTION_MARKERS.reduce((sum, name) => sum + getCount(name), 0);
  return Math.max(...FICTION_MARKERS.map(getCount)) >= nonfictionCount;
}

function countSubjects(
  shelves: ShelfCounts,
  subjectsByShelf: ReadonlyMap<string, Subject[]>,
): SubjectCounts {
  const counts: SubjectCounts = new Map();
  for (const [name, readerCount] of shelves) {
    for (const subject of subjectsByShelf.get(name) ?? []) {
      counts.set(subject, (counts.get(subject) ?? 0) + readerCount);
    }
  }
  return counts;
}

function selectSubjects(counts: SubjectCounts): Subject[] {
  const ranking = [...counts]
    .filter(([subject, count]) => count >= MIN_READER_COUNT && isPlausible(subject, counts))
    .map(([subject, count]) => ({
      subject,
      score: count * (SUBJECT_WEIGHTS[subject] ?? DEFAULT_SUBJECT_WEIGHT),
    }))
    .sort((left, right) => right.score - left.score);
  // The cap keeps one heavily weighted subject from excluding all the others.
  const topScore = Math.min(ranking[0]?.score ?? 0, Math.max(...counts.values()));
  return ranking
    .filter(({ score }, index) => {
      const share = index < MIN_SUBJECT_COUNT ? MIN_LEADING_SCORE_SHARE : MIN_SCORE_SHARE;
      return score >= topScore * share;
    })
    .slice(0, MAX_SUBJECT_COUNT)
    .map(({ subject }) => subject);
}

function isPlausible(subject: Subject, counts: SubjectCounts): boolean {
  const count = counts.get(subject) ?? 0;
  const isSuperseded = (SUPERSEDING_SUBJECTS[subject] ?? []).some(
    (other) => count < (counts.get(other) ?? 0) * MIN_COEXISTING_SHARE,
  );
  return !isSuperseded && (REQUIRED_SUBJECTS[subject] ?? []).every((other) => counts.has(other));
}
