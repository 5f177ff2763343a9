import { Injectable } from '@nestjs/common';
import { lt } from 'drizzle-orm';

import { Database } from '../database/database.js';
import { magicLinks, sessions } from '../database/tables/accounts.js';
import { events } from '../database/tables/events.js';
import { revokedPurchases } from '../database/tables/purchases.js';
import { rateLimits } from '../database/tables/rate-limits.js';

const EXPIRING_TABLES = [sessions, magicLinks, rateLimits, revokedPurchases];

@Injectable()
export class PurgeRepository {
  constructor(private readonly database: Database) {}

  async deleteExpiredRows(): Promise<void> {
    for (const table of EXPIRING_TABLES) {
      await this.database.client.delete(table).where(lt(table.expires_at, new Date()));
    }
  }

  async deleteEventsBefore(time: Date): Promise<void> {
    await this.database.client.delete(events).where(lt(events.received_at, time));
  }
}
