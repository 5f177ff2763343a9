import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Database } from '../database/database.js';
import { dailyUsage } from '../database/tables/recommendations.js';

type UsageKey = Omit<typeof dailyUsage.$inferSelect, 'sets_generated'>;

@Injectable()
export class DailyUsageRepository {
  constructor(private readonly database: Database) {}

  /** Counts one more set, unless the count has reached `limit`. Returns whether it did. */
  async incrementSetCount(key: UsageKey, limit: number | null): Promise<boolean> {
    const { rowCount } = await this.database.client
      .insert(dailyUsage)
      .values({ ...key, sets_generated: 1 })
      .onConflictDoUpdate({
        target: [dailyUsage.user_id, dailyUsage.day, dailyUsage.category],
        set: { sets_generated: sql`${dailyUsage.sets_generated} + 1` },
        setWhere: limit === null ? undefined : sql`${dailyUsage.sets_generated} < ${limit}`,
      });
    return rowCount === 1;
  }
}
