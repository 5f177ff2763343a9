/** Returns the item with the highest score. The earlier item wins a tie. */
export function findHighest<Item>(
  items: ArrayLike<Item>,
  getScore: (item: Item) => number,
): Item | undefined {
  return listHighest(items, 1, getScore)[0];
}

/** Returns the `count` items with the highest scores, best first, without sorting all of them. */
export function listHighest<Item>(
  items: ArrayLike<Item>,
  count: number,
  getScore: (item: Item) => number,
): Item[] {
  const highest: { item: Item; score: number }[] = [];
  let threshold = -Infinity;
  for (let position = 0; position < items.length; position++) {
    const item = items[position] as Item;
    const score = getScore(item);
    if (score > threshold) {
      highest.splice(highest.findLastIndex((entry) => entry.score >= score) + 1, 0, {
        item,
        score,
      });
      if (highest.length > count) {
        highest.pop();
      }
      threshold = highest[count - 1]?.score ?? -Infinity;
    }
  }
  return highest.map(({ item }) => item);
}
