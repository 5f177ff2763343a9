import { type DynamicModule, Module, StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';

import { AccountModule } from './account/account.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BooksModule } from './books/books.module.js';
import { BurstModule } from './burst/burst.module.js';
import { ConfigModule } from './config/config.module.js';
import type { ServerConfig } from './config/server-config.js';
import { DatabaseModule } from './database/database.module.js';
import { EntitlementsModule } from './entitlements/entitlements.module.js';
import type { ReceiptVerifiers } from './entitlements/receipt-verifier.js';
import { EventsModule } from './events/events.module.js';
import { ExportsModule } from './exports/exports.module.js';
import { HealthModule } from './health/health.module.js';
import { ErrorFilter } from './http/error.filter.js';
import { ValidationPipe } from './http/validation.pipe.js';
import { ImportsModule } from './imports/imports.module.js';
import { LibraryModule } from './library/library.module.js';
import { PurgeModule } from './purge/purge.module.js';
import { RecommendationsModule } from './recommendations/recommendations.module.js';
import { TasteModule } from './taste/taste.module.js';

/** What an entry point hands to the server. */
export interface AppOptions {
  config: ServerConfig;
  receiptVerifiers?: ReceiptVerifiers;
}

@Module({
  providers: [
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
  ],
})
export class AppModule {
  static register({ config, receiptVerifiers = {} }: AppOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigModule.register(config),
        DatabaseModule,
        AccountModule,
        AuthModule,
        BooksModule,
        BurstModule,
        EntitlementsModule.register(receiptVerifiers),
        EventsModule,
        ExportsModule,
        HealthModule,
        ImportsModule,
        LibraryModule,
        PurgeModule,
        RecommendationsModule,
        TasteModule,
      ],
    };
  }
}
