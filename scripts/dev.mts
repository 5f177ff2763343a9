import { existsSync } from 'node:fs';

import { concurrently, type Command } from 'concurrently';

import { waitForUrl } from './waitForUrl.mjs';

const API_URL = `http://127.0.0.1:${process.env.PORT ?? 3000}`;
const PREVIEW_URL = `http://localhost:${process.env.PREVIEW_PORT ?? 5173}`;
const METRO_PORT = process.env.RCT_METRO_PORT ?? 8081;
const METRO_URL = `http://localhost:${METRO_PORT}`;

const runningCommands: Command[] = [];
const shutdown = new AbortController();

function stopAll(): void {
  shutdown.abort();
  runningCommands.forEach((command) => command.kill());
}

/** Starts `command`, whose exit stops every other command, and waits until `readyUrl` answers. */
async function startService(command: string, readyUrl: string): Promise<void> {
  const { commands, result } = concurrently([{ command, env: { API_URL, PREVIEW_URL } }], {
    raw: true,
  });
  runningCommands.push(...commands);
  void result
    .catch(() => {
      if (!shutdown.signal.aborted) {
        process.exitCode = 1;
      }
    })
    .finally(stopAll);
  await waitForUrl(readyUrl, shutdown.signal);
}

if (!existsSync('server/node_modules')) {
  console.error('The server packages are missing. Run: npm ci --prefix server');
  process.exit(1);
}

try {
  // The API starts first, so that a database error is the only output.
  await startService('npm run --silent dev --prefix server', `${API_URL}/health`);
  await Promise.all([
    startService(`react-native start --no-interactive --port ${METRO_PORT}`, `${METRO_URL}/status`),
    startService('npm run --silent preview -- --logLevel warn', PREVIEW_URL),
  ]);
  console.log(`
Tercet is ready. The test logins are listed above. Ctrl-C stops everything.
  Preview  ${PREVIEW_URL}
  API      ${API_URL}
  Metro    ${METRO_URL} (then: npm run android, or npm run ios)
`);
} catch (error) {
  if (!shutdown.signal.aborted) {
    throw error;
  }
}
