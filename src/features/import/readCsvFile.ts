import type { PlatformServices } from '@/platform/services';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export interface CsvFile {
  name: string;
  contents: ArrayBuffer;
}

export class FileSizeError extends Error {}

/** Resolves to null when the reader closes the picker. */
export async function readCsvFile(
  pickCsvFile: PlatformServices['pickCsvFile'],
): Promise<CsvFile | null> {
  const file = await pickCsvFile();
  if (!file) return null;
  assertFileSize(file.size ?? 0);
  const contents = await file.read();
  // Some providers do not report the size.
  assertFileSize(contents.byteLength);
  return { name: file.name, contents };
}

function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new FileSizeError(`The file has ${byteCount} bytes; the limit is ${MAX_FILE_BYTES}`);
  }
}
