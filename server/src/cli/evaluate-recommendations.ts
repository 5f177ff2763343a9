import { parseArgs } from 'node:util';

import { readGoodbooks } from '../catalog/goodbooks/read-goodbooks.js';
import { mergeCatalog } from '../catalog/merge-catalog.js';
import { readSeedBooks } from '../catalog/read-seed-books.js';
import {
  evaluateRecommendations,
  type FigureTable,
} from '../recommendations/evaluation/evaluate-recommendations.js';
import { matchDatasetBooks, readDatasetReaders } from '../similarity/dataset-ratings.js';
import { resolveArgumentPath } from './resolve-argument-path.js';
import { runCommand } from './run-command.js';

const USAGE =
  'Usage: npm run recommendations:evaluate -- <goodbooks-10k directory> [--group <0-19>]';

function printFigures(title: string, table: FigureTable): void {
  console.log(title);
  console.table(
    Object.fromEntries(
      Object.entries(table).map(([name, figures]) => [
        name,
        Object.fromEntries(
          Object.entries(figures).map(([key, value]) => [key, Number(value.toFixed(3))]),
        ),
      ]),
    ),
  );
}

await runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { group: { type: 'string', default: '1' } },
  });
  if (!positionals[0] || !/^1?\d$/.test(values.group)) {
    throw new Error(USAGE);
  }
  const directory = resolveArgumentPath(positionals[0]);
  console.log(`Reading ${directory}`);
  const datasetReaders = await readDatasetReaders(directory);
  const bundledBooks = await readSeedBooks();
  const catalogs = {
    'Imported catalog': mergeCatalog(bundledBooks, await readGoodbooks(directory)),
    'Bundled books that the dataset has': [
      ...new Set((await matchDatasetBooks(directory, bundledBooks)).values()),
    ],
  };

  for (const [name, books] of Object.entries(catalogs)) {
    console.log(`\n${name}: ${books.length} books, readers with user_id % 20 = ${values.group}`);
    const { sets, burst } = evaluateRecommendations({
      books,
      booksByDatasetId: await matchDatasetBooks(directory, books),
      datasetReaders,
      group: Number(values.group),
    });
    printFigures("Each reader's first set: hit rate per slot", sets);
    printFigures('Book Burst: cards recognized out of 20', burst);
  }
});
