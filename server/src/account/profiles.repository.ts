import assert from 'node:assert';

import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { type ProfileRow, profiles } from '../database/tables/accounts.js';

const getProfileQuery = prepareQuery((client) =>
  client
    .select()
    .from(profiles)
    .where(eq(profiles.id, sql.placeholder('userId'))),
);

@Injectable()
export class ProfilesRepository {
  constructor(private readonly database: Database) {}

  async findById(userId: string): Promise<ProfileRow | undefined> {
    const [profile] = await getProfileQuery(this.database.client).execute({ userId });
    return profile;
  }

  async findByEmail(email: string): Promise<ProfileRow | undefined> {
    const [profile] = await this.database.client
      .select()
      .from(profiles)
      .where(eq(profiles.email, email));
    return profile;
  }

  async findOrCreate(email: string): Promise<ProfileRow> {
    // The no-op update makes RETURNING yield an existing row too.
    const [profile] = await this.database.client
      .insert(profiles)
      .values({ email })
      .onConflictDoUpdate({ target: profiles.email, set: { email } })
      .returning();
    assert(profile);
    return profile;
  }

  async update(userId: string, values: Partial<ProfileRow>): Promise<void> {
    await this.database.client.update(profiles).set(values).where(eq(profiles.id, userId));
  }

  /** Every row that references the profile is deleted by cascade. */
  async delete(userId: string): Promise<void> {
    await this.database.client.delete(profiles).where(eq(profiles.id, userId));
  }
}
