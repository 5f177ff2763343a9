import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import { build, preview } from 'vite';

import { waitForUrl } from '../../../scripts/waitForUrl.mjs';
import { dropDatabase, getDatabaseUrl } from '../../../server/dev/postgres-admin.js';

type Teardown = () => Promise<void>;

const PROJECT_ROOT = path.resolve(__dirname, '../../..');
const VITE_CONFIG = {
  configFile: path.join(PROJECT_ROOT, 'dev/preview/vite.config.mts'),
  logLevel: 'warn',
} as const;

/** Starts the server's development entry point, which creates, migrates and seeds the database. */
async function startApi(port: number, teardowns: Teardown[]) {
  const databaseName = `tercet_e2e_${randomBytes(6).toString('hex')}`;
  process.env.API_DATABASE_URL = getDatabaseUrl(databaseName);
  const server = spawn('npm', ['run', '--silent', 'dev'], {
    cwd: path.join(PROJECT_ROOT, 'server'),
    // A process group of its own, so that one signal reaches npm's children too.
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: process.env.API_DATABASE_URL,
      PORT: String(port),
      AUTH_RATE_LIMIT_PER_MINUTE: '100000',
      API_RATE_LIMIT_PER_MINUTE: '100000',
    },
  });
  server.stdout.resume();

  const exit = new AbortController();
  const closed = once(server, 'close').then(([code]) => {
    exit.abort(new Error(`The API exited with code ${code}`));
  });
  teardowns.push(async () => {
    if (!exit.signal.aborted) {
      process.kill(-server.pid!, 'SIGTERM');
    }
    await closed;
    await dropDatabase(databaseName);
  });
  await waitForUrl(`${process.env.API_URL}/health`, exit.signal);
}

async function startPreview(port: number, teardowns: Teardown[]) {
  const outDir = await mkdtemp(path.join(tmpdir(), 'tercet-preview-'));
  teardowns.push(() => rm(outDir, { recursive: true }));
  await build({ ...VITE_CONFIG, build: { outDir, emptyOutDir: true } });
  const server = await preview({ ...VITE_CONFIG, build: { outDir }, preview: { port } });
  teardowns.push(() => server.close());
}

export default async function startServers(): Promise<Teardown> {
  const [apiPort, previewPort] = [await getPort(), await getPort()];
  process.env.API_URL = `http://127.0.0.1:${apiPort}`;
  process.env.PREVIEW_URL = `http://localhost:${previewPort}`;

  const teardowns: Teardown[] = [];
  async function stopServers() {
    await Promise.all(teardowns.map((teardown) => teardown()));
  }

  const results = await Promise.allSettled([
    startApi(apiPort, teardowns),
    startPreview(previewPort, teardowns),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await stopServers();
    throw failure.reason;
  }
  return stopServers;
}
