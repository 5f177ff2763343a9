import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';
import { pino } from 'pino';

import { AppModule, type AppOptions } from './app.module.js';
import { createNestLogger } from './logging/nest-logger.js';
import { createRequestLogger } from './logging/request-logger.js';

export async function createApp(options: AppOptions): Promise<NestExpressApplication> {
  const { LOG_LEVEL, TRUSTED_PROXIES } = options.config;
  const logger = pino({ level: LOG_LEVEL });
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(options), {
    bodyParser: false,
    logger: createNestLogger(logger),
  });
  app.set('trust proxy', TRUSTED_PROXIES);
  app.disable('etag');
  app.use(createRequestLogger(logger), helmet(), forbidCaching);
  app.useBodyParser('json', { limit: '32kb' });
  return app;
}

/** Applies to public routes too, since with a token they return a reader's own books. */
function forbidCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
