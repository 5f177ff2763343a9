/** Returns the item with the highest score. The earlier item wins a tie. */
export function findHighest<Item>(
  items: Iterable<Item>,
  getScore: (item: Item) => number,
): Item | undefined {
  return listHighest(items, 1, getScore)[0];
}

/** Returns the `count` items with the highest scores, best first, without sorting all of them. */
export function listHighest<Item>(
  items: Iterable<Item>,
  count: number,
  getScore: (item: Item) => number,
): Item[] {
  const highest: { item: Item; score: number }[] = [];
  let threshold = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > threshold) {
      const index = highest.findLastIndex((entry) => entry.score >= score) + 1;
      highest.splice(index, 0, { item, score });
      highest.splice(count);
      threshold = highest[count - 1]?.score ?? -Infinity;
    }
  }
  return highest.map(({ item }) => item);
}
