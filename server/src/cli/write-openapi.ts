import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { NestFactory } from '@nestjs/core';

import { AppModule } from '../app.module.js';
import { parseServerConfig } from '../config/server-config.js';
import { createOpenApiDocument } from '../http/openapi-document.js';
import { runCommand } from './run-command.js';

const DOCUMENT_URL = new URL('../../openapi.json', import.meta.url);

await runCommand(async () => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  // Preview mode instantiates no provider, so nothing connects to these addresses.
  const config = parseServerConfig({
    DATABASE_URL: 'postgres://localhost',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'tercet@example.com',
    PUBLIC_URL: 'https://localhost',
  });
  const app = await NestFactory.create(AppModule.register({ config }), {
    preview: true,
    logger: ['error'],
  });
  const json = `${JSON.stringify(createOpenApiDocument(app), null, 2)}\n`;

  if (!values.check) {
    await writeFile(DOCUMENT_URL, json);
  } else if (json !== (await readFile(DOCUMENT_URL, 'utf8'))) {
    throw new Error('openapi.json is stale. Run `npm run openapi:generate`.');
  }
});
