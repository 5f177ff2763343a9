import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { selectJsonRows } from '../database/query-fragments.js';
import { events } from '../database/tables/events.js';

const getInsertQuery = prepareQuery((client) =>
  client.insert(events).select(selectJsonRows(events)),
);

@Injectable()
export class EventsRepository {
  constructor(private readonly database: Database) {}

  async insert(rows: (typeof events.$inferSelect)[]): Promise<void> {
    await getInsertQuery(this.database.client).execute({ rows: JSON.stringify(rows) });
  }
}
