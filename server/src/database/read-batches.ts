/** Reads a large result by keyset pagination. `readBatch` returns the rows after `lastRow`. */
export async function readBatches<Row>(
  readBatch: (lastRow?: Row) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let batch = await readBatch(); batch.length > 0; batch = await readBatch(batch.at(-1))) {
    rows.push(...batch);
  }
  return rows;
}
