import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { and, eq, not, sql } from 'drizzle-orm';

import { BOOK_JSON } from '../books/book-json.js';
import type { Book } from '../books/books.schemas.js';
import type { Category } from '../books/category.js';
import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { selectJsonRows } from '../database/query-fragments.js';
import { books } from '../database/tables/books.js';
import { dismissals } from '../database/tables/library.js';
import {
  type ItemRow,
  recommendationItems as items,
  recommendationSets as sets,
  type SetRow,
} from '../database/tables/recommendations.js';
import type { SlotPick } from './selection/pick-books.js';
import type { Slot } from './slot.js';

export type SetWithItems = SetRow & { items: (ItemRow & { book: Book })[] };

const IS_OF_READER = eq(sets.user_id, sql.placeholder('userId'));
const IS_IN_CATEGORY = eq(sets.category, sql.placeholder('category'));
const IS_ACTIVE = sql`${sets.status} = 'active'`;
const SET_CONDITIONS = {
  byId: eq(sets.id, sql.placeholder('setId')),
  active: and(IS_IN_CATEGORY, IS_ACTIVE),
  byKey: and(IS_IN_CATEGORY, eq(sets.idempotency_key, sql.placeholder('key'))),
};
type SetLookup = keyof typeof SET_CONDITIONS;

const getSetQuery = prepareQuery((client, lookup: SetLookup) =>
  client
    .select({ set: sets, item: items, book: BOOK_JSON })
    .from(sets)
    .leftJoin(items, and(eq(items.set_id, sets.id), not(items.is_replaced)))
    .leftJoin(books, eq(books.id, items.book_id))
    .where(and(IS_OF_READER, SET_CONDITIONS[lookup]))
    .orderBy(items.slot),
);

const getActiveItemQuery = prepareQuery((client) =>
  client
    .select({ item: items })
    .from(sets)
    .innerJoin(items, eq(items.set_id, sets.id))
    .where(and(IS_OF_READER, IS_ACTIVE, eq(items.book_id, sql.placeholder('bookId')))),
);

const getSupersedeQuery = prepareQuery((client) =>
  client.update(sets).set({ status: 'superseded' }).where(and(IS_OF_READER, SET_CONDITIONS.active)),
);

const getInsertSetQuery = prepareQuery((client) => {
  const insertSet = client.insert(sets).values({
    id: sql.placeholder('id'),
    user_id: sql.placeholder('userId'),
    category: sql.placeholder('category'),
    idempotency_key: sql.placeholder('key'),
    created_at: sql.placeholder('created_at'),
  });
  return client
    .with(client.$with('new_set').as(insertSet))
    .insert(items)
    .select(selectJsonRows(items));
});

const getInsertItemsQuery = prepareQuery((client) =>
  client.insert(items).select(selectJsonRows(items)),
);

const getClearSlotQuery = prepareQuery((client) =>
  client
    .update(items)
    .set({ is_replaced: true })
    .where(
      and(
        eq(items.set_id, sql.placeholder('setId')),
        eq(items.slot, sql.placeholder('slot')),
        not(items.is_replaced),
      ),
    ),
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
    const [row] = await getActiveItemQuery(this.database.client).execute({ userId, bookId });
    return row?.item;
  }

  async isDismissed(userId: string, bookId: string): Promise<boolean> {
    const isMatch = and(eq(dismissals.user_id, userId), eq(dismissals.book_id, bookId));
    return (await this.database.client.$count(dismissals, isMatch)) > 0;
  }

  /** Supersedes the active set of `category` with a new one that shows `picks`. */
  async createSet(
    userId: string,
    category: Category,
    idempotencyKey: string | undefined,
    picks: readonly SlotPick[],
  ): Promise<Pick<SetRow, 'id' | 'category' | 'created_at'>> {
    const { client } = this.database;
    const set = { id: randomUUID(), category, created_at: new Date() };
    await getSupersedeQuery(client).execute({ userId, category });
    await getInsertSetQuery(client).execute({
      ...set,
      userId,
      key: idempotencyKey ?? null,
      rows: serializeItems(set.id, picks),
    });
    return set;
  }

  async insertItems(setId: string, picks: readonly SlotPick[]): Promise<void> {
    await getInsertItemsQuery(this.database.client).execute({ rows: serializeItems(setId, picks) });
  }

  async clearSlot(setId: string, slot: Slot): Promise<void> {
    await getClearSlotQuery(this.database.client).execute({ setId, slot });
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
    const setItems = rows.flatMap(({ item, book }) => (item ? { ...item, book } : []));
    return rows[0] && { ...rows[0].set, items: setItems };
  }
}

function serializeItems(setId: string, picks: readonly SlotPick[]): string {
  const rows = picks.map(({ slot, book_id, score, label, reason, reason_emphasis }): ItemRow => ({
    id: randomUUID(),
    set_id: setId,
    slot,
    book_id,
    score,
    label,
    reason,
    reason_emphasis,
    is_replaced: false,
  }));
  return JSON.stringify(rows);
}
