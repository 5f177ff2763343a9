import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { Database } from '../database/database.js';
import { type ProfileRow, profiles } from '../database/tables/accounts.js';
import { dismissals, historyEntries, savedBooks } from '../database/tables/library.js';
import type { RecordGroup } from './selection/reader.js';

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

  countHistoryEntries(userId: string): Promise<number> {
    return this.database.client.$count(historyEntries, eq(historyEntries.user_id, userId));
  }

  async findProfile(userId: string): Promise<ProfileRow | undefined> {
    const [profile] = await this.database.client
      .select()
      .from(profiles)
      .where(eq(profiles.id, userId));
    return profile;
  }
}
