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

@Injectable()
export class ReaderRepository {
  constructor(private readonly database: Database) {}

  /** Returns all of a reader's records. A row per group is far cheaper to read than one per book. */
  async listRecordGroups(userId: string): Promise<RecordGroup[]> {
    const { rows } = await this.database.client.execute<Pick<RecordGroup, keyof RecordGroup>>(sql`
      SELECT kind, rating, json_agg(book_id) AS book_ids,
        changed_at > coalesce(
          (SELECT taste_reset_at FROM ${profiles} WHERE id = ${userId}), '-infinity'
        ) AS is_after_reset
      FROM (
        SELECT user_id, book_id, changed_at, kind::text, rating FROM ${historyEntries}
        UNION ALL SELECT user_id, book_id, changed_at, 'saved', NULL FROM ${savedBooks}
        UNION ALL SELECT user_id, book_id, changed_at, 'dismissed', NULL FROM ${dismissals}
      ) AS records
      WHERE user_id = ${userId}
      GROUP BY kind, rating, is_after_reset`);
    return rows;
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
