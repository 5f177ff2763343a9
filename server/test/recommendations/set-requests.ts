import type { RecommendationSet } from '../../src/recommendations/sets.schemas.js';
import type { TestReader } from '../support/test-server.js';

/** Builds books `<prefix>-1` to `<prefix>-<count>`, in descending order of popularity. */
export function buildBookRows(prefix: string, count: number, categories: string[]) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${prefix}-${index + 1}`,
    categories,
    avg_rating: 4,
    ratings_count: 9000 - index,
  }));
}

/** Marks the books `<prefix>-1` to `<prefix>-5` as loved. */
export async function addHistory({ api }: TestReader, prefix = 'read') {
  for (let number = 1; number <= 5; number++) {
    await api
      .put(`/history/${prefix}-${number}`)
      .send({ kind: 'loved', source: 'burst' })
      .expect(200);
  }
}

export async function createSet(
  { api }: TestReader,
  category = 'fiction',
): Promise<RecommendationSet> {
  return (await api.post(`/sets?category=${category}`).expect(201)).body;
}

export async function getActiveSet({ api }: TestReader, category = 'fiction') {
  return (await api.get(`/sets/active?category=${category}`).expect(200)).body;
}

export function getBookIds(set: RecommendationSet) {
  return set.items.map((item) => item.book.id);
}
