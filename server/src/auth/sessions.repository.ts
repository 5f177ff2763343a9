import { Injectable } from '@nestjs/common';
import { and, eq, gt, ne, sql } from 'drizzle-orm';

import { Database } from '../database/database.js';
import { sessions } from '../database/tables/accounts.js';

export type Session = typeof sessions.$inferSelect;

@Injectable()
export class SessionsRepository {
  private readonly findUnexpiredQuery;

  constructor(private readonly database: Database) {
    // Every request runs this query, so it is built and planned once.
    this.findUnexpiredQuery = database.client
      .select()
      .from(sessions)
      .where(
        and(
          eq(sessions.token_hash, sql.placeholder('tokenHash')),
          gt(sessions.expires_at, sql`now()`),
        ),
      )
      .prepare('find_unexpired_session');
  }

  async insert(session: typeof sessions.$inferInsert): Promise<void> {
    await this.database.client.insert(sessions).values(session);
  }

  async findUnexpired(tokenHash: string): Promise<Session | undefined> {
    const [session] = await this.findUnexpiredQuery.execute({ tokenHash });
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
