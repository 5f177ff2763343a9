import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';

import type { Category } from '../books/category.js';
import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { type ProfileRow, profiles } from '../database/tables/accounts.js';
import { dismissals, historyEntries, savedBooks } from '../database/tables/library.js';
import { dailyUsage } from '../database/tables/recommendations.js';
import type { RecordGroup } from './selection/reader.js';

export interface ReaderStatus extends Pick<ProfileRow, 'is_premium' | 'premium_expires_at'> {
  sets_generated: number | null;
  history_entry_count: number;
}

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
    .where(eq(profiles.id, sql.placeholder('userId'))),
);

const getRecordGroupsQuery = prepareQuery((client) =>
  client
    .select({
      kind: sql<RecordGroup['kind']>`kind`,
      rating: sql<number | null>`rating`,
      is_after_reset: sql<boolean>`changed_at > coalesce(
        (SELECT taste_reset_at FROM ${profiles} WHERE id = ${sql.placeholder('userId')}), '-infinity'
      ) AS is_after_reset`,
      book_ids: sql<string[]>`json_agg(book_id ORDER BY created_at DESC)`,
    })
    .from(
      sql`(
        SELECT user_id, book_id, created_at, changed_at, kind::text, rating FROM ${historyEntries}
        UNION ALL SELECT user_id, book_id, created_at, changed_at, 'saved', NULL FROM ${savedBooks}
        UNION ALL SELECT user_id, book_id, created_at, changed_at, 'dismissed', NULL FROM ${dismissals}
      ) AS records`,
    )
    .where(sql`user_id = ${sql.placeholder('userId')}`)
    .groupBy(sql`kind, rating, is_after_reset`),
);

@Injectable()
export class ReaderRepository {
  constructor(private readonly database: Database) {}

  /** Returns all of a reader's records. A row per group is far cheaper to read than one per book. */
  listRecordGroups(userId: string): Promise<RecordGroup[]> {
    return getRecordGroupsQuery(this.database.client).execute({ userId });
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
