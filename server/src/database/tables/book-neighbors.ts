import { customType, integer, pgTable, real, text } from 'drizzle-orm/pg-core';

/** Packed floats load an order of magnitude faster than `real[]`, which arrives as text. */
const float32Array = customType<{ data: Float32Array; driverData: Buffer }>({
  dataType: () => 'bytea',
  toDriver: (values) => Buffer.from(values.buffer, values.byteOffset, values.byteLength),
  fromDriver: (bytes) => new Float32Array(new Uint8Array(bytes).buffer),
});

/** The similarity table. It is derived data, replaced as a whole, so it has no foreign key. */
export const bookNeighbors = pgTable('book_neighbors', {
  /** Identifies this row in other rows' `neighbor_numbers`. */
  book_number: integer().primaryKey(),
  book_id: text().notNull().unique(),
  /** How many readers liked the book, and their share of all readers. */
  reader_count: integer().notNull(),
  reader_share: real().notNull(),
  neighbor_numbers: float32Array().notNull(),
  /** Per neighbor: its share among this book's readers, minus its share among all readers. */
  lifts: float32Array().notNull(),
  /** Per neighbor: the part of the lift that the other neighbors do not explain. */
  coefficients: float32Array().notNull(),
  /** Only for the most liked books, else 0: the share of all readers who read the book. */
  read_share: real().notNull(),
  /** Only for the most liked books, else empty: with having read each of them, by number. */
  covariances: float32Array().notNull(),
});

export type NeighborRow = typeof bookNeighbors.$inferSelect;
