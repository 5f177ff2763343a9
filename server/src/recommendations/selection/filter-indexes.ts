/** The built-in `filter` grows its result step by step, which is slow on a large catalog. */
export function filterIndexes(
  indexes: Int32Array,
  predicate: (index: number) => boolean,
): Int32Array {
  const result = new Int32Array(indexes.length);
  let count = 0;
  for (let position = 0; position < indexes.length; position++) {
    const index = indexes[position] ?? 0;
    if (predicate(index)) {
      result[count++] = index;
    }
  }
  return result.subarray(0, count);
}
