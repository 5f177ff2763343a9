import { removeArticle } from '../../books/book-text.js';
import { getSubjectPhrase, isTheme } from '../../books/subjects.js';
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
const MIN_CONVINCING_SIMILARITY = 0.55;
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
  const subject = findLikedSubject(book, context);
  if (subject !== undefined && isTheme(subject)) {
    const prefix = `A much-read ${removeArticle(describeBook(book))} that `;
    return formatReason(prefix, getSubjectPhrase(subject));
  }
  const phrase = subject === undefined ? describeBook(book) : getSubjectPhrase(subject);
  return formatReason('A much-read ', removeArticle(phrase));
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
        hasSharedAuthor(book, signal.book) ||
        (similarity >= MIN_CONVINCING_SIMILARITY && hasSharedGenre(book, signal.book)),
    );
  return findHighest(links, ({ signal, similarity }) => signal.weight * similarity ** 2)?.signal;
}

function hasSharedGenre(left: IndexedBook, right: IndexedBook): boolean {
  return left.subjects.some((subject) => !isTheme(subject) && right.subjects.includes(subject));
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
    const hasTaste = Object.keys(context.weights).length > 0;
    return formatReason(hasTaste ? 'Something different: ' : 'To start with: ', describeBook(book));
  }
  return explainBySubject(book, subject, context);
}

function explainBySubject(book: IndexedBook, subject: string, context: ReasonContext): Reason {
  const phrase = getSubjectPhrase(subject);
  // There is no source if the subject's records are older than the recent signals.
  const source = findHighest(
    listLikedSignals(context).filter((signal) => signal.book.subjects.includes(subject)),
    (signal) => signal.weight + getContentSimilarity(book, signal.book),
  );
  if (!isTheme(subject)) {
    return formatReason(source ? `Because you ${source.kind} ` : 'For your taste: ', phrase);
  }
  return source
    ? formatReason('Like ', source.book.title, `, it ${phrase}`)
    : formatReason('For your taste: a book that ', phrase);
}

/** Returns the genre, or else the theme, that best links `book` to the reader's weights. */
function findLikedSubject(book: IndexedBook, { weights }: ReasonContext): string | undefined {
  const links = book.subjects
    .map((subject, position) => ({
      subject,
      score: (weights[SUBJECT_KEY_PREFIX + subject] ?? 0) * (book.saliences[position] ?? 0),
    }))
    .filter(({ score }) => score > 0);
  const genreLinks = links.filter(({ subject }) => !isTheme(subject));
  return findHighest(genreLinks.length > 0 ? genreLinks : links, ({ score }) => score)?.subject;
}

/** Returns the noun phrase of the first genre of `book`. */
function describeBook(book: IndexedBook): string {
  const genre = book.subjects.find((subject) => !isTheme(subject));
  return genre === undefined ? 'a book' : getSubjectPhrase(genre);
}

function formatReason(prefix: string, emphasis: string, suffix = ''): Reason {
  return { reason: prefix + emphasis + suffix, reason_emphasis: emphasis };
}
