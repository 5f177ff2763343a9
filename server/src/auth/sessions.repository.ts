import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';

import { Database } from '../database/database.js';
import { sessions } from '../database/tables/accounts.js';

export type Session = typeof sessions.$inferSelect;

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async findUnexpired(tokenHash: string): Promise<Session | undefined> {
    const [session] = await this.database.client
      .select()
      .from(sessions)
      .where(and(eq(sessions.token_hash, tokenHash), gt(sessions.expires_at, new Date())));
    return session;
  }
}
