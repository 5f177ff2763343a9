import { type DynamicModule, Module } from '@nestjs/common';

import { SERVER_CONFIG, type ServerConfig } from './server-config.js';

@Module({})
export class ConfigModule {
  static register(config: ServerConfig): DynamicModule {
    return {
      module: ConfigModule,
      global: true,
      providers: [{ provide: SERVER_CONFIG, useValue: config }],
      exports: [SERVER_CONFIG],
    };
  }
}
