import { DrizzleQueryError } from 'drizzle-orm';

/** Runs a command, and turns a failure into one message and exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}

export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return describeError(error.cause);
  }
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}
