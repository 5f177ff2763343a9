import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

import { WAIT_OPTIONS } from '../support/api-process.js';

/** Holds a profile's row lock, so that the reader's next write stops inside its transaction. */
export async function blockProfile(databaseUrl: string, userId: string) {
  const connection = new pg.Client(databaseUrl);
  await connection.connect();
  onTestFinished(() => connection.end());
  await connection.query('BEGIN');
  await connection.query('SELECT FROM profiles WHERE id = $1 FOR UPDATE', [userId]);

  async function countBlockedQueries() {
    const { rowCount } = await connection.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount;
  }

  return {
    waitForBlockedQuery: () => vi.waitUntil(countBlockedQueries, WAIT_OPTIONS),
    release: () => connection.query('ROLLBACK'),
  };
}
