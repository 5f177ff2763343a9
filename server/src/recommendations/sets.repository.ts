import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { and, desc, eq, not, sql } from 'drizzle-orm';

import type { Category } from '../books/category.js';
import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { type BookRow, books } from '../database/tables/books.js';
import { dismissals } from '../database/tables/library.js';
import {
  type ItemRow,
  recommendationItems as items,
  recommendationSets as sets,
  type SetRow,
} from '../database/tables/recommendations.js';
import type { SlotPick } from './selection/pick-books.js';
import type { Slot } from './slot.js';

export type SetWithItems = SetRow & { items: (ItemRow & { book: BookRow })[] };

const IS_OF_READER = eq(sets.user_id, sql.placeholder('userId'));
const IS_IN_CATEGORY = eq(sets.category, sql.placeholder('category'));
const SET_CONDITIONS = {
  byId: eq(sets.id, sql.placeholder('setId')),
  active: and(IS_IN_CATEGORY, sql`${sets.status} = 'active'`),
  byKey: and(IS_IN_CATEGORY, eq(sets.idempotency_key, sql.placeholder('key'))),
};
type SetLookup = keyof typeof SET_CONDITIONS;

const getSetQuery = prepareQuery((client, lookup: SetLookup) =>
  client
    .select({ set: sets, item: items, book: books })
    .from(sets)
    .leftJoin(items, and(eq(items.set_id, sets.id), not(items.is_replaced)))
    .leftJoin(books, eq(books.id, items.book_id))
    .where(and(IS_OF_READER, SET_CONDITIONS[lookup]))
    .orderBy(items.slot),
);

const getShownBooksQuery = prepareQuery((client) => {
  const recentSetIds = client
    .select({ id: sets.id })
    .from(sets)
    .where(and(IS_OF_READER, IS_IN_CATEGORY))
    .orderBy(desc(sets.sequence_number))
    .limit(sql.placeholder('setCount'));
  // An array keeps the plan on the index: PostgreSQL cannot know that the limit is small.
  return client
    .select({ book_id: items.book_id })
    .from(items)
    .where(sql`${items.set_id} = ANY(ARRAY${recentSetIds})`);
});

const getSupersedeQuery = prepareQuery((client) =>
  client.update(sets).set({ status: 'superseded' }).where(and(IS_OF_READER, SET_CONDITIONS.active)),
);

const getInsertSetQuery = prepareQuery((client) =>
  client.insert(sets).values({
    id: sql.placeholder('id'),
    user_id: sql.placeholder('userId'),
    category: sql.placeholder('category'),
    idempotency_key: sql.placeholder('key'),
    created_at: sql.placeholder('created_at'),
  }),
);

@Injectable()
export class SetsRepository {
  constructor(private readonly database: Database) {}

  findById(userId: string, setId: string): Promise<SetWithItems | undefined> {
    return this.findSet('byId', { userId, setId });
  }

  findActive(userId: string, category: Category): Promise<SetWithItems | undefined> {
    return this.findSet('active', { userId, category });
  }

  findByIdempotencyKey(
    userId: string,
    category: Category,
    key: string,
  ): Promise<SetWithItems | undefined> {
    return this.findSet('byKey', { userId, category, key });
  }

  /** Finds the item, current or replaced, that shows `bookId` in one of the reader's active sets. */
  async findActiveItem(userId: string, bookId: string): Promise<ItemRow | undefined> {
    const [row] = await this.database.client
      .select({ item: items })
      .from(sets)
      .innerJoin(items, eq(items.set_id, sets.id))
      .where(and(eq(sets.user_id, userId), eq(sets.status, 'active'), eq(items.book_id, bookId)));
    return row?.item;
  }

  /** Returns the books of the last `setCount` sets, replaced ones included. */
  async listShownBookIds(userId: string, category: Category, setCount: number): Promise<string[]> {
    const rows = await getShownBooksQuery(this.database.client).execute({
      userId,
      category,
      setCount,
    });
    return rows.map((row) => row.book_id);
  }

  async isDismissed(userId: string, bookId: string): Promise<boolean> {
    const isMatch = and(eq(dismissals.user_id, userId), eq(dismissals.book_id, bookId));
    return (await this.database.client.$count(dismissals, isMatch)) > 0;
  }

  /** Supersedes the active set of `category` with a new, empty one. */
  async createSet(
    userId: string,
    category: Category,
    idempotencyKey: string | undefined,
  ): Promise<Pick<SetRow, 'id' | 'category' | 'created_at'>> {
    const { client } = this.database;
    const set = { id: randomUUID(), category, created_at: new Date() };
    await getSupersedeQuery(client).execute({ userId, category });
    await getInsertSetQuery(client).execute({ ...set, userId, key: idempotencyKey ?? null });
    return set;
  }

  async insertItems(setId: string, picks: readonly SlotPick[]): Promise<void> {
    if (picks.length > 0) {
      await this.database.client
        .insert(items)
        .values(picks.map((pick) => ({ ...pick, set_id: setId })));
    }
  }

  async clearSlot(setId: string, slot: Slot): Promise<void> {
    await this.database.client
      .update(items)
      .set({ is_replaced: true })
      .where(and(eq(items.set_id, setId), eq(items.slot, slot), not(items.is_replaced)));
  }

  async restoreItem(item: ItemRow): Promise<void> {
    await this.clearSlot(item.set_id, item.slot);
    await this.database.client
      .update(items)
      .set({ is_replaced: false })
      .where(eq(items.id, item.id));
  }

  private async findSet(
    lookup: SetLookup,
    values: Record<string, string>,
  ): Promise<SetWithItems | undefined> {
    const rows = await getSetQuery(this.database.client, lookup).execute(values);
    const setItems = rows.flatMap(({ item, book }) => (item && book ? { ...item, book } : []));
    return rows[0] && { ...rows[0].set, items: setItems };
  }
}
