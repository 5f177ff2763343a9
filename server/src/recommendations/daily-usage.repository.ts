import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { dailyUsage } from '../database/tables/recommendations.js';

type UsageKey = Omit<typeof dailyUsage.$inferSelect, 'sets_generated'>;

const getIncrementQuery = prepareQuery((client) =>
  client
    .insert(dailyUsage)
    .values({
      user_id: sql.placeholder('user_id'),
      day: sql.placeholder('day'),
      category: sql.placeholder('category'),
      sets_generated: 1,
    })
    .onConflictDoUpdate({
      target: [dailyUsage.user_id, dailyUsage.day, dailyUsage.category],
      set: { sets_generated: sql`${dailyUsage.sets_generated} + 1` },
      setWhere: sql`(${dailyUsage.sets_generated} >= ${sql.placeholder('limit')}) IS NOT TRUE`,
    }),
);

@Injectable()
export class DailyUsageRepository {
  constructor(private readonly database: Database) {}

  /** Counts one more set, unless the count has reached a non-null `limit`. Returns whether it did. */
  async incrementSetCount(key: UsageKey, limit: number | null): Promise<boolean> {
    const { rowCount } = await getIncrementQuery(this.database.client).execute({ ...key, limit });
    return rowCount === 1;
  }
}
