import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { events } from '../database/tables/events.js';

@Injectable()
export class EventsRepository {
  constructor(private readonly database: Database) {}

  async insert(rows: (typeof events.$inferInsert)[]): Promise<void> {
    await this.database.client.insert(events).values(rows);
  }
}
