import { getTitleKey, splitSeriesSuffix, splitSubtitle } from '../../books/book-text.js';
import { WorkIndex, type WorkMatch } from '../../books/work-index.js';
import type { BookRow } from '../../database/tables/books.js';
import type { RowBook } from '../parsing/import-row.js';

export type MatchableBook = Pick<
  BookRow,
  | 'id'
  | 'title'
  | 'alternative_titles'
  | 'authors'
  | 'isbn13'
  | 'goodreads_id'
  | 'series_name'
  | 'series_index'
  | 'is_box_set'
>;

type BookQuery = Pick<RowBook, 'title' | 'authors' | 'contributors' | 'isbn13' | 'goodreads_id'>;

const VOLUME_NUMBER = /#\s?(\d+(?:\.\d+)?)(\s?[-–]\s?\d)?/;
const ADAPTED_SERIES = /graphic novel/i;
/** A subtitle that describes the book or its edition, and so names no other volume. */
const GENERIC_SUBTITLE = /^\W*(a novel|(book|volume) (1|one)|.* edition)\W*$/i;

/** Finds the catalog book of a row. It prefers no match to a doubtful one. */
export class BookMatcher {
  private readonly booksByIsbn = new Map<string, MatchableBook>();
  private readonly booksByGoodreadsId = new Map<string, MatchableBook>();
  private readonly workIndex: WorkIndex<MatchableBook>;

  constructor(books: readonly MatchableBook[]) {
    for (const book of books) {
      if (book.isbn13) {
        this.booksByIsbn.set(book.isbn13, book);
      }
      if (book.goodreads_id) {
        this.booksByGoodreadsId.set(book.goodreads_id, book);
      }
    }
    this.workIndex = new WorkIndex(books);
  }

  findBook(query: BookQuery): MatchableBook | undefined {
    return (
      this.booksByGoodreadsId.get(query.goodreads_id ?? '') ??
      this.booksByIsbn.get(query.isbn13 ?? '') ??
      this.findByTitleAndAuthor(query)
    );
  }

  private findByTitleAndAuthor({
    title,
    authors,
    contributors,
  }: BookQuery): MatchableBook | undefined {
    const [closest, runnerUp] = this.workIndex
      .findMatches({ title, authors: [...authors, ...contributors] })
      .filter((match) => isSameVolume(title, match));
    return closest?.distance === runnerUp?.distance ? undefined : closest?.work;
  }
}

/** Rejects another volume, a box set or an adaptation that shares the title of the book. */
function isSameVolume(rowTitle: string, { work }: WorkMatch<MatchableBook>): boolean {
  const { title, suffix } = splitSeriesSuffix(rowTitle);
  const [, volumeNumber, rangeEnd] = VOLUME_NUMBER.exec(suffix ?? '') ?? [];
  if (ADAPTED_SERIES.test(suffix ?? '') && !ADAPTED_SERIES.test(work.series_name ?? '')) {
    return false;
  }
  if (rangeEnd) {
    return work.is_box_set || work.series_index === null;
  }

  const { mainTitle } = splitSubtitle(title);
  const rowTitles = GENERIC_SUBTITLE.test(title.slice(mainTitle.length))
    ? [title, mainTitle]
    : [title];
  const rowKeys = rowTitles.map(getTitleKey);
  const workTitles = [work.title, ...work.alternative_titles];
  const isSameTitle = workTitles.some((workTitle) => rowKeys.includes(getTitleKey(workTitle)));
  const seriesKey = getTitleKey(work.series_name ?? '');
  if (volumeNumber === undefined) {
    // "Mistborn: The Well of Ascension" is not "Mistborn".
    return isSameTitle || !seriesKey.includes(getTitleKey(mainTitle));
  }
  if (work.series_index === null) {
    return isSameTitle || Number(volumeNumber) <= 1;
  }
  // Sources number some series differently, so a distinctive title outweighs the number.
  return (
    Number(volumeNumber) === work.series_index || (isSameTitle && !rowKeys.includes(seriesKey))
  );
}
