import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';

import type { Category } from '../books/category.js';
import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { type ProfileRow, profiles } from '../database/tables/accounts.js';
import { dismissals, historyEntries, savedBooks } from '../database/tables/library.js';
import {
  dailyUsage,
  recommendationItems,
  recommendationSets,
} from '../database/tables/recommendations.js';
import { tasteVectors } from '../database/tables/taste.js';
import type { TasteVectors } from '../taste/taste-weights.js';
import type { RecordGroup } from './selection/reader.js';

export interface ReaderStatus extends Pick<ProfileRow, 'is_premium' | 'premium_expires_at'> {
  sets_generated: number | null;
  history_entry_count: number;
}

interface PickInputs {
  groups: RecordGroup[];
  vectors: TasteVectors;
  /** The books of the recent sets, replaced ones included. */
  shownBookIds: string[];
}

const RECENT_SET_COUNT = 5;

const USER_ID = sql.placeholder('userId');

const getStatusQuery = prepareQuery((client) =>
  client
    .select({
      is_premium: profiles.is_premium,
      premium_expires_at: profiles.premium_expires_at,
      sets_generated: dailyUsage.sets_generated,
      history_entry_count: client.$count(historyEntries, eq(historyEntries.user_id, profiles.id)),
    })
    .from(profiles)
    .leftJoin(
      dailyUsage,
      and(
        eq(dailyUsage.user_id, profiles.id),
        eq(dailyUsage.day, sql.placeholder('day')),
        eq(dailyUsage.category, sql.placeholder('category')),
      ),
    )
    .where(eq(profiles.id, USER_ID)),
);

// A subquery of a SELECT from `profiles`, which supplies `taste_reset_at`.
const RECORD_GROUPS = sql<RecordGroup[]>`(
  SELECT coalesce(json_agg(record_group), '[]') FROM (
    SELECT kind, rating, changed_at > coalesce(taste_reset_at, '-infinity') AS is_after_reset,
      json_agg(book_id ORDER BY records.created_at DESC) AS book_ids
    FROM (
      SELECT user_id, book_id, created_at, changed_at, kind::text, rating FROM ${historyEntries}
      UNION ALL SELECT user_id, book_id, created_at, changed_at, 'saved', NULL FROM ${savedBooks}
      UNION ALL SELECT user_id, book_id, created_at, changed_at, 'dismissed', NULL FROM ${dismissals}
    ) AS records
    WHERE user_id = ${USER_ID}
    GROUP BY kind, rating, is_after_reset
  ) AS record_group
)`;

const getRecordGroupsQuery = prepareQuery((client) =>
  client.select({ groups: RECORD_GROUPS }).from(profiles).where(eq(profiles.id, USER_ID)),
);

const getPickInputsQuery = prepareQuery((client) =>
  client
    .select({
      groups: RECORD_GROUPS,
      vectors: sql<Partial<TasteVectors> | null>`(
        SELECT json_object_agg(category, weights) FROM ${tasteVectors} WHERE user_id = ${USER_ID}
      )`,
      shownBookIds: sql<string[]>`ARRAY(
        SELECT book_id FROM ${recommendationItems} WHERE set_id = ANY(ARRAY(
          SELECT id FROM ${recommendationSets}
          WHERE user_id = ${USER_ID} AND category = ${sql.placeholder('category')}
          ORDER BY sequence_number DESC LIMIT ${sql.raw(String(RECENT_SET_COUNT))}
        ))
      )`,
    })
    .from(profiles)
    .where(eq(profiles.id, USER_ID)),
);

@Injectable()
export class ReaderRepository {
  constructor(private readonly database: Database) {}

  /** Returns all of a reader's records. Groups are far cheaper to read than a row per book. */
  async listRecordGroups(userId: string): Promise<RecordGroup[]> {
    const [row] = await getRecordGroupsQuery(this.database.client).execute({ userId });
    return row?.groups ?? [];
  }

  /** Reads everything about the reader that a pick in `category` needs, in one round trip. */
  async readPickInputs(userId: string, category: Category): Promise<PickInputs> {
    const [row] = await getPickInputsQuery(this.database.client).execute({ userId, category });
    return {
      groups: row?.groups ?? [],
      vectors: { fiction: {}, nonfiction: {}, ...row?.vectors },
      shownBookIds: row?.shownBookIds ?? [],
    };
  }

  /** Returns what decides whether the reader can get a set of `category` on `day`. */
  async findStatus(
    userId: string,
    category: Category,
    day: string,
  ): Promise<ReaderStatus | undefined> {
    const [status] = await getStatusQuery(this.database.client).execute({ userId, category, day });
    return status;
  }
}
