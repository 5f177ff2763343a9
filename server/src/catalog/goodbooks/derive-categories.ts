import { isFictionGenre, isNonfictionGenre, type Subject } from '../../books/subjects.js';
import {
  FICTION_SHELVES,
  NONFICTION_SHELVES,
  type SubjectShelves,
  THEME_SHELVES,
} from './subject-shelves.js';

/** Maps a shelf name to the number of readers who put the book on it. */
export type ShelfCounts = ReadonlyMap<string, number>;

const MIN_SUBJECT_COUNT = 3;
const MAX_SUBJECT_COUNT = 6;
/** The share of the top subject's score that a subject needs, or needs to reach the minimum. */
const MIN_SCORE_SHARE = 0.2;
const MIN_FALLBACK_SCORE_SHARE = 0.05;
const MIN_READER_COUNT = 2;

/** Readers use broad shelves far more than specific ones, so the counts are weighted. */
const DEFAULT_WEIGHT = 4;
const BROAD_SUBJECT_WEIGHTS: Partial<Record<Subject, number>> = {
  Adventure: 1.5,
  Biography: 1,
  "Children's fiction": 1,
  Classics: 1,
  'Comic fiction': 1.5,
  'Contemporary fiction': 1,
  'Contemporary romance': 1.5,
  'Crime fiction': 1.5,
  Dystopia: 1.5,
  Family: 2,
  Fantasy: 1,
  'Graphic novel': 1,
  'Historical fiction': 1,
  History: 1,
  Horror: 1.5,
  Humor: 1,
  'Literary fiction': 3,
  Memoir: 1,
  Mystery: 1,
  'Paranormal romance': 1.5,
  Philosophy: 1.5,
  'Philosophical fiction': 2,
  'Picture book': 1.5,
  'Popular science': 1.5,
  'Psychological fiction': 2,
  Psychology: 1.5,
  Romance: 1,
  'Romantic comedy': 1,
  'Science fiction': 1,
  'Self-help': 1,
  'Short stories': 1.5,
  Spirituality: 1,
  Thriller: 0.8,
  'Urban fantasy': 1.5,
  Vampires: 1.5,
  'Young adult': 1,
};

/** Subjects whose shelves readers also use, wrongly, for books of a stronger subject. */
const SUPERSEDING_SUBJECTS: Partial<Record<Subject, Subject[]>> = {
  Biography: ['Memoir'],
  "Children's fiction": ['Young adult'],
  'Comic fiction': ["Children's fiction", 'Graphic novel', 'Drama', 'Romance', 'Fantasy'],
  'Contemporary fiction': [
    'Historical fiction',
    'Fantasy',
    'Science fiction',
    'Thriller',
    'Mystery',
    'Contemporary romance',
    "Children's fiction",
    'Classics',
  ],
  'Epic fantasy': ["Children's fiction"],
  'Historical fiction': ['Classics'],
  Humor: ['Comic fiction'],
  'Literary fiction': ['Drama', 'Poetry'],
  Memoir: ['Biography'],
  'Middle Ages': ['Fantasy'],
  'Romantic comedy': ['Contemporary fiction', 'Romance', 'Historical fiction', 'Young adult'],
  'Science fiction': ['Fantasy'],
  Fantasy: ['Science fiction'],
  'Young adult': ["Children's fiction", 'Classics'],
};
/** A superseded subject stays if it has this share of the stronger one's readers. */
const MIN_COEXISTING_SHARE = 0.55;

const FICTION_MARKERS = 'fiction novels novel literary-fiction historical-fiction general-fiction';
const NONFICTION_MARKERS = 'non-fiction nonfiction non-fic';

/**
 * Returns up to six subjects, the most defining first. A book with no genre among them also gets
 * the marker "Fiction" or "Non-fiction", from which `is_fiction` is derived.
 */
export function deriveCategories(shelves: ShelfCounts): string[] {
  const isFiction = isShelvedAsFiction(shelves);
  const genreShelves = isFiction ? FICTION_SHELVES : NONFICTION_SHELVES;
  const counts = countSubjects(shelves, { ...genreShelves, ...THEME_SHELVES });
  const ranking = [...counts]
    .filter(([subject]) => !isSuperseded(subject, counts))
    .map(([subject, count]) => ({
      subject,
      score: count * (BROAD_SUBJECT_WEIGHTS[subject] ?? DEFAULT_WEIGHT),
    }))
    .sort((left, right) => right.score - left.score);

  const referenceScore = Math.min(ranking[0]?.score ?? 0, Math.max(...counts.values()));
  const subjects = ranking
    .filter(({ score }, index) => {
      const share = index < MIN_SUBJECT_COUNT ? MIN_FALLBACK_SCORE_SHARE : MIN_SCORE_SHARE;
      return score >= referenceScore * share;
    })
    .slice(0, MAX_SUBJECT_COUNT)
    .map(({ subject }) => subject);

  const hasGenre = subjects.some(isFiction ? isFictionGenre : isNonfictionGenre);
  return hasGenre ? subjects : [...subjects, isFiction ? 'Fiction' : 'Non-fiction'];
}

/** Few readers shelve genre fiction as "fiction", so its main genres count as well. */
function isShelvedAsFiction(shelves: ShelfCounts): boolean {
  const fictionCount = Math.max(
    countReaders(shelves, FICTION_MARKERS),
    countReaders(shelves, 'fantasy romance sci-fi science-fiction manga picture-books'),
  );
  return fictionCount >= countReaders(shelves, NONFICTION_MARKERS);
}

function countSubjects(shelves: ShelfCounts, subjectShelves: SubjectShelves): Map<Subject, number> {
  return new Map(
    Object.entries(subjectShelves)
      .map(([subject, names]) => [subject as Subject, countReaders(shelves, names)] as const)
      .filter(([, count]) => count >= MIN_READER_COUNT),
  );
}

function countReaders(shelves: ShelfCounts, shelfNames: string): number {
  return shelfNames.split(' ').reduce((sum, name) => sum + (shelves.get(name) ?? 0), 0);
}

function isSuperseded(subject: Subject, counts: ReadonlyMap<Subject, number>): boolean {
  const count = counts.get(subject) ?? 0;
  return (SUPERSEDING_SUBJECTS[subject] ?? []).some(
    (other) => count < (counts.get(other) ?? 0) * MIN_COEXISTING_SHARE,
  );
}
