/** Counts, for every pair of books numbered 0 to `bookCount` - 1, the readers who have both. */
export class PairCounts {
  // The lower triangle of a symmetric matrix, row by row.
  private readonly counts: Uint32Array;

  constructor(bookCount: number) {
    this.counts = new Uint32Array(getRowOffset(bookCount));
  }

  /** `bookNumbers` are distinct and ascending. */
  addReader(bookNumbers: Int32Array): void {
    const { counts } = this;
    bookNumbers.forEach((row, rowIndex) => {
      const rowOffset = getRowOffset(row);
      for (let index = 0; index <= rowIndex; index++) {
        const offset = rowOffset + (bookNumbers[index] ?? 0);
        counts[offset] = (counts[offset] ?? 0) + 1;
      }
    });
  }

  /** A book paired with itself counts its own readers. */
  getCount(left: number, right: number): number {
    return this.counts[getRowOffset(Math.max(left, right)) + Math.min(left, right)] ?? 0;
  }
}

function getRowOffset(row: number): number {
  return (row * (row + 1)) >> 1;
}
