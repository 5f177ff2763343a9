import { AsyncLocalStorage } from 'node:async_hooks';

import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type DatabaseClient = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 3000;

/** The connection pool. Repositories query through `client`; services open transactions. */
export class Database implements OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  private readonly transactionStorage = new AsyncLocalStorage<DatabaseClient>();
  private readonly pool: pg.Pool;
  private readonly poolClient: DatabaseClient;

  constructor(databaseUrl: string) {
    this.pool = new pg.Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    // Without a listener, the error event of a dropped connection terminates the process.
    this.pool.on('error', (error) => {
      this.logger.warn(`Idle connection closed: ${error.message}`);
    });
    this.poolClient = drizzle(this.pool);
  }

  /** The enclosing transaction inside `runInTransaction`, otherwise the pool. */
  get client(): DatabaseClient {
    return this.transactionStorage.getStore() ?? this.poolClient;
  }

  /** Runs `callback` in a transaction, or in the enclosing one if there is one. */
  runInTransaction<T>(callback: () => Promise<T>): Promise<T> {
    if (this.transactionStorage.getStore()) {
      return callback();
    }
    return this.poolClient.transaction((transaction) =>
      this.transactionStorage.run(transaction, callback),
    );
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  onApplicationShutdown(): Promise<void> {
    return this.close();
  }
}
