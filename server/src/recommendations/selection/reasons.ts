import { isSubject, SUBJECT_PHRASES } from '../../books/subjects.js';
import {
  AUTHOR_KEY_PREFIX,
  SUBJECT_KEY_PREFIX,
  type TasteWeights,
} from '../../taste/taste-weights.js';
import type { CatalogIndex, IndexedBook } from '../catalog-index/catalog-index.js';
import type { Slot } from '../slot.js';
import { getContentSimilarity, getSubjectSalience } from './content-similarity.js';
import { findHighest } from './ranking.js';
import type { Signal } from './reader.js';

// Reached by a shared author, series or specific subject, but not by one broad subject.
const MIN_CONVINCING_SIMILARITY = 0.4;
const MIN_MUCH_READ_RATINGS = 1000;

export interface Reason {
  reason: string;
  reason_emphasis: string | null;
}

export interface ReasonContext {
  catalog: CatalogIndex;
  weights: TasteWeights;
  /** The records that added to `weights`. */
  likedSignals: Signal[];
}

export function explainPick(slot: Slot, book: IndexedBook, context: ReasonContext): Reason {
  if (slot === 'acclaimed') {
    return explainAcclaim(book);
  }
  if (slot === 'popular' && (book.ratings_count ?? 0) >= MIN_MUCH_READ_RATINGS) {
    return explainPopularity(book, context);
  }
  return explainByBook(book, context) ?? explainByWeights(book, context);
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

function explainByBook(book: IndexedBook, context: ReasonContext): Reason | undefined {
  const links = context.likedSignals
    .map((signal) => ({
      signal,
      similarity: getContentSimilarity(context.catalog, book, signal.book),
    }))
    .filter(({ similarity }) => similarity >= MIN_CONVINCING_SIMILARITY);
  const link = findHighest(links, ({ signal, similarity }) => signal.weight * similarity ** 2);
  return link && formatReason(`Because you ${link.signal.kind} `, link.signal.book.title);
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
  const signals = context.likedSignals.filter((signal) => signal.book.subjects.includes(subject));
  const kind = findHighest(signals, (signal) => signal.weight)?.kind;
  return formatReason(
    kind ? `Because you ${kind} ` : 'For your taste: ',
    getSubjectPhrase(subject),
  );
}

/** Returns the subject that best describes `book` among those that raised its score. */
function findLikedSubject(
  book: IndexedBook,
  { catalog, weights }: ReasonContext,
): string | undefined {
  return findHighest(
    book.subjects.filter((subject) => (weights[SUBJECT_KEY_PREFIX + subject] ?? 0) > 0),
    (subject) => getSubjectSalience(catalog, book, subject),
  );
}

function getSubjectPhrase(subject: string): string {
  return isSubject(subject) ? SUBJECT_PHRASES[subject] : `a book filed under ${subject}`;
}

function formatReason(prefix: string, emphasis: string, suffix = ''): Reason {
  return { reason: prefix + emphasis + suffix, reason_emphasis: emphasis };
}
