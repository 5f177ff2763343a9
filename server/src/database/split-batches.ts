/** Splits `rows` so that an insert stays below PostgreSQL's limit of 65,535 parameters. */
export function splitBatches<Row>(rows: readonly Row[], batchSize: number): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / batchSize) }, (_, index) =>
    rows.slice(index * batchSize, (index + 1) * batchSize),
  );
}
