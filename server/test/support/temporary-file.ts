import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

/** Writes a file that exists until the test file ends, and returns its path. */
export async function writeTemporaryFile(content: string | Uint8Array) {
  const directory = await mkdtemp(join(tmpdir(), 'tercet-'));
  afterAll(() => rm(directory, { recursive: true }));
  const path = join(directory, 'file');
  await writeFile(path, content);
  return path;
}
