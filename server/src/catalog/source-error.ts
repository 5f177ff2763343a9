import { z } from 'zod';

/** Wraps a read or validation failure with the file, or file and line, at which it occurred. */
export function createSourceError(location: string, cause: unknown): Error {
  return new Error(`Cannot read ${location}: ${describeCause(cause)}`, { cause });
}

function describeCause(cause: unknown): string {
  if (cause instanceof z.ZodError) {
    return z.prettifyError(cause);
  }
  return cause instanceof Error ? cause.message : String(cause);
}
