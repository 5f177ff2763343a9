import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';

import { Database } from '../database/database.js';
import { dailyUsage } from '../database/tables/recommendations.js';

type UsageKey = Omit<typeof dailyUsage.$inferSelect, 'sets_generated'>;

@Injectable()
export class DailyUsageRepository {
  constructor(private readonly database: Database) {}

  async getSetCount({ user_id, day, category }: UsageKey): Promise<number> {
    const [usage] = await this.database.client
      .select()
      .from(dailyUsage)
      .where(
        and(
          eq(dailyUsage.user_id, user_id),
          eq(dailyUsage.day, day),
          eq(dailyUsage.category, category),
        ),
      );
    return usage?.sets_generated ?? 0;
  }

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
