import { parseArgs } from 'node:util';

import { parseDatabaseUrl } from '../config/server-config.js';
import { Database } from '../database/database.js';
import { rebuildSimilarity } from '../similarity/rebuild-similarity.js';
import { resolveArgumentPath } from './resolve-argument-path.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const [directory] = parseArgs({ allowPositionals: true }).positionals;
  const database = new Database(parseDatabaseUrl(process.env));
  try {
    await rebuildSimilarity(database, {
      directory: directory && resolveArgumentPath(directory),
      report: console.log,
    });
  } finally {
    await database.close();
  }
});
