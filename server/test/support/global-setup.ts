import { randomUUID } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/postgres-admin.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function setUpTemplate(project: TestProject) {
  const templateName = `tercet_template_${randomUUID()}`;
  await createDatabase(templateName);
  await migrateDatabase(getDatabaseUrl(templateName));
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
