import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';

import { AppModule, type AppOptions } from './app.module.js';

export async function createApp(options: AppOptions): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(options), {
    bodyParser: false,
    logger: ['error', 'warn'],
  });
  app.use(helmet());
  app.useBodyParser('json', { limit: '32kb' });
  return app;
}
