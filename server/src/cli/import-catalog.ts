import { parseArgs } from 'node:util';

import { CatalogService, formatChanges } from '../catalog/catalog.service.js';
import { readGoodbooks } from '../catalog/goodbooks/read-goodbooks.js';
import { readSeedBooks } from '../catalog/read-seed-books.js';
import { parseDatabaseUrl } from '../config/server-config.js';
import { Database } from '../database/database.js';
import { resolveArgumentPath } from './resolve-argument-path.js';
import { runCommand } from './run-command.js';

const PROGRESS_INTERVAL = 1000;

function printProgress(readCount: number, totalCount: number): void {
  if (readCount % PROGRESS_INTERVAL === 0 || readCount === totalCount) {
    console.log(`Read ${readCount} of ${totalCount} books`);
  }
}

await runCommand(async () => {
  const [directory] = parseArgs({ allowPositionals: true }).positionals;
  if (!directory) {
    throw new Error('Usage: npm run catalog:import -- <goodbooks-10k directory>');
  }
  const database = new Database(parseDatabaseUrl(process.env));
  try {
    const books = await readGoodbooks(resolveArgumentPath(directory), printProgress);
    console.log('Merging with the bundled catalog');
    const changes = await new CatalogService(database).updateCatalog(await readSeedBooks(), books);
    console.log(formatChanges(changes));
  } finally {
    await database.close();
  }
});
