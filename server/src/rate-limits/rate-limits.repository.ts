import assert from 'node:assert';

import { Injectable } from '@nestjs/common';
import { inArray, sql } from 'drizzle-orm';

import { hashToken } from '../auth/tokens.js';
import { Database } from '../database/database.js';
import { prepareQuery } from '../database/prepare-query.js';
import { rateLimits } from '../database/tables/rate-limits.js';

interface WindowUsage {
  request_count: number;
  remaining_seconds: number;
}

const { subject_hash, scope, request_count, expires_at } = rateLimits;

// All times are PostgreSQL's, on which instances agree.
const getIncrementQuery = prepareQuery((client) => {
  const isOpen = sql`${expires_at} > now()`;
  return client
    .insert(rateLimits)
    .values({
      subject_hash: sql.placeholder('subjectHash'),
      scope: sql.placeholder('scope'),
      request_count: 1,
      expires_at: sql`now() + interval '1 minute'`,
    })
    .onConflictDoUpdate({
      target: [subject_hash, scope],
      set: {
        request_count: sql`CASE WHEN ${isOpen} THEN ${request_count} + 1 ELSE 1 END`,
        expires_at: sql`CASE WHEN ${isOpen} THEN ${expires_at} ELSE excluded.expires_at END`,
      },
    })
    .returning({
      request_count,
      remaining_seconds: sql<number>`ceil(extract(epoch FROM ${expires_at} - now()))::int`,
    });
});

@Injectable()
export class RateLimitsRepository {
  constructor(private readonly database: Database) {}

  /** Counts a request in the one-minute window that the subject's first request opened. */
  async increment(subject: string, scope: string): Promise<WindowUsage> {
    const [usage] = await getIncrementQuery(this.database.client).execute({
      subjectHash: hashToken(subject),
      scope,
    });
    assert(usage);
    return usage;
  }

  async deleteBySubjects(subjects: string[]): Promise<void> {
    await this.database.client
      .delete(rateLimits)
      .where(inArray(subject_hash, subjects.map(hashToken)));
  }
}
