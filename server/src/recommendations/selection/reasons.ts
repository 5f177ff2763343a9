import { isSubject, SUBJECT_PHRASES } from '../../books/subjects.js';
import {
  AUTHOR_KEY_PREFIX,
  SUBJECT_KEY_PREFIX,
  type TasteWeights,
} from '../../taste/taste-weights.js';
import type { IndexedBook } from '../catalog-index/catalog-index.js';
import type { Slot } from '../slot.js';
import { getContentSimilarity, hasSharedAuthor } from './content-similarity.js';
import { getContribution } from './likelihood.js';
import { findHighest } from './ranking.js';
import type { Signal } from './reader.js';

// Reached by a shared series or specific subjects, but not by broad subjects alone.
const MIN_CONVINCING_SIMILARITY = 0.5;
const MIN_MUCH_READ_RATINGS = 1000;

export interface Reason {
  reason: string;
  reason_emphasis: string | null;
}

interface ReasonContext {
  signals: readonly Signal[];
  weights: TasteWeights;
  /** Which category's records `weights` were summed from. */
  areWeightsFiction: boolean;
}

export function explainPick(slot: Slot, book: IndexedBook, context: ReasonContext): Reason {
  if (slot === 'acclaimed') {
    return explainAcclaim(book);
  }
  const contributor = findTopContributor(book, context);
  if (slot === 'popular' && contributor) {
    return formatReason('Popular with readers of ', contributor.book.title);
  }
  if (slot === 'popular' && (book.ratings_count ?? 0) >= MIN_MUCH_READ_RATINGS) {
    return explainPopularity(book, context);
  }
  if (contributor && getContentSimilarity(book, contributor.book) === 0) {
    // Nothing but their readers links the two books, so the reason says exactly that.
    return formatReason('Liked by readers of ', contributor.book.title);
  }
  const source = contributor ?? findSimilarSignal(book, context);
  return source
    ? formatReason(`Because you ${source.kind} `, source.book.title)
    : explainByWeights(book, context);
}

function explainAcclaim(book: IndexedBook): Reason {
  const [accolade] = book.accolades;
  if (accolade !== undefined) {
    return formatReason('Won the ', accolade.replace(/^the /i, ''));
  }
  const stars = `${(book.avg_rating ?? 0).toFixed(1)} stars`;
  return book.is_rating_approximate
    ? formatReason('Readers rate it about ', stars)
    : formatReason(
        'Rated ',
        stars,
        ` by ${(book.ratings_count ?? 0).toLocaleString('en')} readers`,
      );
}

function explainPopularity(book: IndexedBook, context: ReasonContext): Reason {
  const subject = findLikedSubject(book, context) ?? book.subjects[0];
  return subject === undefined
    ? { reason: 'A much-read book', reason_emphasis: null }
    : formatReason('A much-read ', getSubjectPhrase(subject).replace(/^an? /, ''));
}

/** Finds the reader's book whose co-occurrence with `book` raised its likelihood the most. */
function findTopContributor(book: IndexedBook, { signals }: ReasonContext): Signal | undefined {
  const links = signals
    .filter((signal) => signal.strength > 0)
    .map((signal) => ({ signal, contribution: getContribution(signal, book, signals.length) }))
    .filter(({ contribution }) => contribution > 0);
  return findHighest(links, ({ contribution }) => contribution)?.signal;
}

/** Finds the reader's book that raised the taste score of `book` and clearly resembles it. */
function findSimilarSignal(book: IndexedBook, context: ReasonContext): Signal | undefined {
  const links = listLikedSignals(context)
    .map((signal) => ({ signal, similarity: getContentSimilarity(book, signal.book) }))
    .filter(
      ({ signal, similarity }) =>
        similarity >= MIN_CONVINCING_SIMILARITY || hasSharedAuthor(book, signal.book),
    );
  return findHighest(links, ({ signal, similarity }) => signal.weight * similarity ** 2)?.signal;
}

function listLikedSignals({ signals, areWeightsFiction }: ReasonContext): Signal[] {
  return signals.filter(({ book, weight }) => weight > 0 && book.is_fiction === areWeightsFiction);
}

function explainByWeights(book: IndexedBook, context: ReasonContext): Reason {
  const author = book.authors.find((name) => (context.weights[AUTHOR_KEY_PREFIX + name] ?? 0) > 0);
  if (author !== undefined) {
    return formatReason('More from ', author);
  }
  const subject = findLikedSubject(book, context);
  if (subject === undefined) {
    const [firstSubject] = book.subjects;
    return firstSubject === undefined
      ? { reason: 'Something different to try', reason_emphasis: null }
      : formatReason('Something different: ', getSubjectPhrase(firstSubject));
  }
  const signals = listLikedSignals(context).filter((signal) =>
    signal.book.subjects.includes(subject),
  );
  const kind = findHighest(signals, (signal) => signal.weight)?.kind;
  return formatReason(
    kind ? `Because you ${kind} ` : 'For your taste: ',
    getSubjectPhrase(subject),
  );
}

/** Returns the subject that best describes `book` among those that raised its score. */
function findLikedSubject(book: IndexedBook, { weights }: ReasonContext): string | undefined {
  return findHighest(
    book.subjects.filter((subject) => (weights[SUBJECT_KEY_PREFIX + subject] ?? 0) > 0),
    (subject) => book.saliences[book.subjects.indexOf(subject)] ?? 0,
  );
}

function getSubjectPhrase(subject: string): string {
  return isSubject(subject) ? SUBJECT_PHRASES[subject] : `a book filed under ${subject}`;
}

function formatReason(prefix: string, emphasis: string, suffix = ''): Reason {
  return { reason: prefix + emphasis + suffix, reason_emphasis: emphasis };
}
