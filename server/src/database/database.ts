import { AsyncLocalStorage } from 'node:async_hooks';

import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { isDatabaseOutage } from './database-errors.js';

export type DatabaseClient = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;

/** The connection pool. Repositories query through `client`; services open transactions. */
export class Database implements OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  private readonly transactionStorage = new AsyncLocalStorage<DatabaseClient>();
  // Stable identities let `prepareQuery` reuse its queries across transactions.
  private readonly clientsByConnection = new WeakMap<pg.PoolClient, DatabaseClient>();
  private readonly pool: pg.Pool;
  private readonly poolClient: DatabaseClient;

  /** Queries have no timeout unless `poolConfig` sets one, so commands can run long ones. */
  constructor(databaseUrl: string, poolConfig: pg.PoolConfig = {}) {
    this.pool = new pg.Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      ...poolConfig,
    });
    // An error event without a listener terminates the process. A connection emits one when it
    // drops, also while checked out, and the pool repeats those of idle connections.
    this.pool.on('connect', (connection) => {
      connection.on('error', (error) => {
        this.logger.warn(`Connection lost: ${error.message}`);
      });
    });
    this.pool.on('error', () => undefined);
    this.poolClient = drizzle(this.pool);
  }

  /** The enclosing transaction inside `runInTransaction`, otherwise the pool. */
  get client(): DatabaseClient {
    return this.transactionStorage.getStore() ?? this.poolClient;
  }

  /**
   * Runs `callback` in a transaction, or in the enclosing one if there is one. Drizzle's own
   * `transaction` leaks the connection if BEGIN fails, and after a timeout returns it to the pool
   * with the transaction still open.
   */
  async runInTransaction<T>(callback: () => Promise<T>): Promise<T> {
    if (this.transactionStorage.getStore()) {
      return callback();
    }
    const connection = await this.acquireConnection();
    const transaction = this.clientsByConnection.get(connection) ?? drizzle(connection);
    this.clientsByConnection.set(connection, transaction);
    let isReusable = true;
    try {
      await transaction.execute('BEGIN');
      const result = await this.transactionStorage.run(transaction, callback);
      await transaction.execute('COMMIT');
      return result;
    } catch (error) {
      // Closing the connection rolls back too, without waiting for an unresponsive server.
      isReusable = !isDatabaseOutage(error) && (await tryRollback(connection));
      throw error;
    } finally {
      connection.release(!isReusable);
    }
  }

  async close(): Promise<void> {
    await this.pool.end();
    // Until it is disabled, a storage is never collected and slows down every promise.
    this.transactionStorage.disable();
  }

  onApplicationShutdown(): Promise<void> {
    return this.close();
  }

  private async acquireConnection(): Promise<pg.PoolClient> {
    try {
      return await this.pool.connect();
    } catch (error) {
      throw new DrizzleQueryError('BEGIN', [], error as Error);
    }
  }
}

function tryRollback(connection: pg.PoolClient): Promise<boolean> {
  return connection.query('ROLLBACK').then(
    () => true,
    () => false,
  );
}
