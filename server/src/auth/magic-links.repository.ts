import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';

import { Database } from '../database/database.js';
import { magicLinks } from '../database/tables/accounts.js';

@Injectable()
export class MagicLinksRepository {
  constructor(private readonly database: Database) {}

  async insert(link: typeof magicLinks.$inferInsert): Promise<void> {
    await this.database.client.insert(magicLinks).values(link);
  }

  /** Deletes an unexpired link and returns its address. Of concurrent callers, one gets it. */
  async consume(tokenHash: string): Promise<string | undefined> {
    const [link] = await this.database.client
      .delete(magicLinks)
      .where(and(eq(magicLinks.token_hash, tokenHash), gt(magicLinks.expires_at, new Date())))
      .returning({ email: magicLinks.email });
    return link?.email;
  }

  async deleteByEmail(email: string): Promise<void> {
    await this.database.client.delete(magicLinks).where(eq(magicLinks.email, email));
  }
}
