import { Injectable } from '@nestjs/common';
import { and, eq, gt, ne, sql } from 'drizzle-orm';

import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { sessions } from '../database/tables/accounts.js';

export type Session = typeof sessions.$inferSelect;

const getUnexpiredQuery = prepareQuery((client) =>
  client
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.token_hash, sql.placeholder('tokenHash')),
        gt(sessions.expires_at, sql`now()`),
      ),
    ),
);

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async insert(session: typeof sessions.$inferInsert): Promise<void> {
    await this.database.client.insert(sessions).values(session);
  }

  async findUnexpired(tokenHash: string): Promise<Session | undefined> {
    const [session] = await getUnexpiredQuery(this.database.client).execute({ tokenHash });
    return session;
  }

  async update(tokenHash: string, values: Partial<Session>): Promise<void> {
    await this.database.client
      .update(sessions)
      .set(values)
      .where(eq(sessions.token_hash, tokenHash));
  }

  async delete(tokenHash: string): Promise<void> {
    await this.database.client.delete(sessions).where(eq(sessions.token_hash, tokenHash));
  }

  async deleteOthers({ user_id, token_hash }: Session): Promise<void> {
    await this.database.client
      .delete(sessions)
      .where(and(eq(sessions.user_id, user_id), ne(sessions.token_hash, token_hash)));
  }
}
