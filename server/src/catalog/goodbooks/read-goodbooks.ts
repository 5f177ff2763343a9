import {
  collapseWhitespace,
  getAuthorKey,
  getTitleKey,
  splitSeriesSuffix,
} from '../../books/book-text.js';
import { buildInfoLink } from '../../books/info-link.js';
import { deriveIsFiction } from '../../books/subjects.js';
import type { CatalogBook } from '../catalog-book.js';
import { isBoxSet } from './box-sets.js';
import { type GoodbooksWork, type ProgressListener, readWorks } from './read-works.js';
import { resolveSeries, type SeriesVolume } from './resolve-series.js';
import { findNonAuthors, selectAuthors } from './select-authors.js';

/** Reads a goodbooks-10k directory. Of a work that it lists twice, the first record is kept. */
export async function readGoodbooks(
  directory: string,
  onProgress?: ProgressListener,
): Promise<CatalogBook[]> {
  const works = await readWorks(directory, onProgress);
  const nonAuthors = findNonAuthors(works);
  const volumes = resolveSeries(works);

  const booksByKey = new Map<string, CatalogBook>();
  for (const work of works) {
    const book = toCatalogBook(work, selectAuthors(work, nonAuthors), volumes.get(work));
    const key = getWorkKey(book);
    booksByKey.set(key, booksByKey.get(key) ?? book);
  }
  return [...booksByKey.values()];
}

function getWorkKey({ title, authors, series_name, series_index }: CatalogBook): string {
  return JSON.stringify([
    getTitleKey(title),
    getAuthorKey(authors[0] ?? ''),
    series_name,
    series_index,
  ]);
}

function toCatalogBook(
  work: GoodbooksWork,
  authors: string[],
  volume: SeriesVolume | undefined,
): CatalogBook {
  const { title } = splitSeriesSuffix(work.title);
  const originalTitle = collapseWhitespace(work.original_title);
  const hasOtherTitle = originalTitle !== '' && getTitleKey(originalTitle) !== getTitleKey(title);
  const is_box_set = isBoxSet(work);
  return {
    id: `goodreads-${work.goodreads_book_id}`,
    goodreads_id: work.goodreads_book_id,
    title,
    alternative_titles: hasOtherTitle ? [originalTitle] : [],
    authors,
    categories: work.categories,
    is_fiction: deriveIsFiction(work.categories),
    description: work.description,
    cover_url: null,
    page_count: /^[1-9]\d{0,4}$/.test(work.pageCount) ? Number(work.pageCount) : null,
    published_year: work.original_publication_year,
    avg_rating: Math.round(work.average_rating * 10) / 10,
    ratings_count: work.work_ratings_count,
    is_rating_approximate: false,
    isbn13: /^97[89]\d{10}$/.test(work.isbn13) ? work.isbn13 : null,
    info_link: buildInfoLink(title, authors),
    accolades: [],
    series_name: volume?.name ?? null,
    series_index: volume && !is_box_set ? volume.index : null,
    is_box_set,
  };
}
