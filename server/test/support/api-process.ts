import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

export const WAIT_OPTIONS = { timeout: 50_000, interval: 25 };

/** Runs the production entry point in a child process, until the current test ends. */
export function spawnApiProcess(environment: Record<string, string>) {
  const child = spawn(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'src/main.ts'],
    {
      cwd: new URL('../..', import.meta.url),
      env: { HOST: '127.0.0.1', PORT: '0', ...environment, LOG_LEVEL: 'info' },
    },
  );
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  return { child, exitCode, getOutput: () => output };
}

export async function startApiProcess(environment: Record<string, string>) {
  const apiProcess = spawnApiProcess(environment);
  const url = await vi.waitUntil(() => {
    if (apiProcess.child.exitCode !== null) {
      throw new Error(`The API exited at start: ${apiProcess.getOutput()}`);
    }
    return /Listening on ([^"]+)/.exec(apiProcess.getOutput())?.[1];
  }, WAIT_OPTIONS);
  return { ...apiProcess, url };
}
