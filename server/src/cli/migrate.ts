import { parseDatabaseUrl } from '../config/server-config.js';
import { migrateDatabase } from '../database/migrate-database.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  await migrateDatabase(parseDatabaseUrl(process.env));
  console.log('The database schema is up to date.');
});
