import { CATEGORIES } from '../../books/category.js';
import type { CatalogBook } from '../../catalog/catalog-book.js';
import { computeNeighbors } from '../../similarity/compute-neighbors.js';
import { buildDatasetHistory, type DatasetReader } from '../../similarity/dataset-ratings.js';
import { buildCatalogIndex } from '../catalog-index/build-catalog-index.js';
import { evaluateBurst } from './evaluate-burst.js';
import { evaluateSets } from './evaluate-sets.js';
import { isInGroup, listEvaluationReaders } from './evaluation-readers.js';

const HISTORY_LENGTHS = [5, 20];

export type FigureTable = Record<string, Record<string, number>>;

interface Evaluation {
  books: readonly CatalogBook[];
  booksByDatasetId: ReadonlyMap<number, CatalogBook>;
  datasetReaders: readonly DatasetReader[];
  /** The readers with this remainder of `user_id` modulo 20 are evaluated; the others train. */
  group: number;
}

/** Trains a similarity table for `books`, and measures sets and Book Burst on held-out readers. */
export function evaluateRecommendations(evaluation: Evaluation): {
  sets: FigureTable;
  burst: FigureTable;
} {
  const { books, booksByDatasetId, datasetReaders, group } = evaluation;
  const histories = datasetReaders
    .filter((reader) => !isInGroup(reader, group))
    .map((reader) => buildDatasetHistory(reader, booksByDatasetId));
  const catalog = buildCatalogIndex(books, computeNeighbors(histories));
  const readers = listEvaluationReaders(datasetReaders, group, (datasetBookId) =>
    catalog.booksById.get(booksByDatasetId.get(datasetBookId)?.id ?? ''),
  );
  if (readers.length === 0) {
    throw new Error(`No reader of group ${group} has enough ratings`);
  }

  const population = { catalog, plainCatalog: buildCatalogIndex(books), readers };
  const sets: FigureTable = {};
  const burst: FigureTable = {};
  for (const category of CATEGORIES) {
    for (const historyLength of HISTORY_LENGTHS) {
      const figuresByMethod = evaluateSets({ ...population, category, historyLength });
      for (const [method, figures] of Object.entries(figuresByMethod)) {
        sets[`${category}, ${historyLength} books: ${method}`] = figures;
      }
    }
    burst[category] = evaluateBurst({ ...population, category });
  }
  return { sets, burst };
}
