import { resolve } from 'node:path';

/** npm runs scripts in the package's directory, and records the caller's in INIT_CWD. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
