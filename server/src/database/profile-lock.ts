import { Injectable, UnauthorizedException } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { Database } from './database.js';
import { prepareQuery } from './prepare-query.js';
import { type ProfileRow, profiles } from './tables/accounts.js';

const getLockQuery = prepareQuery((client) =>
  client
    .select()
    .from(profiles)
    .where(eq(profiles.id, sql.placeholder('userId')))
    .for('no key update'),
);

/** Serializes one reader's writes across all API instances. */
@Injectable()
export class ProfileLock {
  constructor(private readonly database: Database) {}

  /** Runs `callback` in a transaction that holds the row lock of the profile `userId`. */
  runExclusively<T>(userId: string, callback: (profile: ProfileRow) => Promise<T>): Promise<T> {
    return this.database.runInTransaction(async () => {
      const [profile] = await getLockQuery(this.database.client).execute({ userId });
      if (!profile) {
        throw new UnauthorizedException('The account was deleted');
      }
      return callback(profile);
    });
  }
}
