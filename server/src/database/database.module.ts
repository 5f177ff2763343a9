import { Global, Module } from '@nestjs/common';

import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.js';
import { Database } from './database.js';
import { ProfileLock } from './profile-lock.js';

@Global()
@Module({
  providers: [
    {
      provide: Database,
      inject: [SERVER_CONFIG],
      useFactory: (config: ServerConfig) => new Database(config.DATABASE_URL),
    },
    ProfileLock,
  ],
  exports: [Database, ProfileLock],
})
export class DatabaseModule {}
