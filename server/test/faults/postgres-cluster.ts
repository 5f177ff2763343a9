import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll } from 'vitest';

import { listenOnLoopback } from '../support/loopback.js';

/** Debian and Ubuntu keep the server's programs here, outside PATH. */
const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

/** Starts a PostgreSQL cluster in a temporary directory, until the test file ends. */
export async function startPostgresCluster() {
  const directory = await mkdtemp(join(tmpdir(), 'tercet-cluster-'));
  const owner = getUnprivilegedOwner();
  if (owner) {
    await chown(directory, owner.uid, owner.gid);
  }
  const port = await findFreePort();
  const options = { ...owner, cwd: directory, env: { PATH: getSearchPath(), LC_ALL: 'C' } };

  /** Runs a PostgreSQL program as the cluster's owner, in the cluster's directory. */
  function runProgram(name: string, ...args: string[]) {
    return promisify(execFile)(name, args, options);
  }

  function start() {
    const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
    return runProgram('pg_ctl', 'start', '-D', 'data', '-l', 'log', '-o', settings);
  }

  /** Stops without a checkpoint, so that the next start runs crash recovery. */
  function crash() {
    return runProgram('pg_ctl', 'stop', '-D', 'data', '-m', 'immediate');
  }

  afterAll(async () => {
    if (existsSync(join(directory, 'data/postmaster.pid'))) {
      await crash();
    }
    await rm(directory, { recursive: true });
  });
  await runProgram('initdb', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await start();

  const getUrl = (databaseName: string) => `postgres://postgres@127.0.0.1:${port}/${databaseName}`;
  return { getUrl, runProgram, start, crash };
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedOwner() {
  const readId = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: readId('-u'), gid: readId('-g') } : undefined;
}

function getSearchPath() {
  const versions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  const directories = versions
    .sort((left, right) => Number(right) - Number(left))
    .map((version) => join(DEBIAN_DIRECTORY, version, 'bin'));
  return [...directories, process.env.PATH].join(delimiter);
}

async function findFreePort() {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await promisify(server.close.bind(server))();
  return port;
}
