import { Global, Module } from '@nestjs/common';

import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.js';
import { Database } from './database.js';
import { ProfileLock } from './profile-lock.js';

/** Lets PostgreSQL cancel a slow statement before the driver abandons the connection. */
const CANCELLATION_MARGIN_MS = 250;
/** Frees the row locks of an instance that froze or lost its network in a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const IDLE_CONNECTION_TIMEOUT_MS = 60_000;

function createDatabase(config: ServerConfig): Database {
  return new Database(config.DATABASE_URL, {
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: config.DATABASE_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    statement_timeout: config.DATABASE_TIMEOUT_MS,
    query_timeout: config.DATABASE_TIMEOUT_MS + CANCELLATION_MARGIN_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
}

@Global()
@Module({
  providers: [
    { provide: Database, inject: [SERVER_CONFIG], useFactory: createDatabase },
    ProfileLock,
  ],
  exports: [Database, ProfileLock],
})
export class DatabaseModule {}
