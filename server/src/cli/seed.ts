import { formatChanges } from '../catalog/catalog.service.js';
import { seedCatalog } from '../catalog/seed-catalog.js';
import { parseDatabaseUrl } from '../config/server-config.js';
import { Database } from '../database/database.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const database = new Database(parseDatabaseUrl(process.env));
  try {
    console.log(formatChanges(await seedCatalog(database)));
  } finally {
    await database.close();
  }
});
