import { flushWrites } from '@/offline/writeSync';

import { request, TRANSFER_TIMEOUT_MS } from './client';
import type { ImportReport } from './generated/schema';
import { invalidateQueries, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

export type ExportFormat = 'csv' | 'json';

/** Receives the uploaded fraction, from 0 to 1. */
type ProgressListener = (fraction: number) => void;

export function previewImport(
  csv: ArrayBuffer,
  onProgress: ProgressListener,
): Promise<ImportReport> {
  return uploadCsv(csv, { isDryRun: true, onProgress });
}

/** Resolves once a Library on screen includes the imported books. */
export async function commitImport(
  csv: ArrayBuffer,
  onProgress: ProgressListener,
): Promise<ImportReport> {
  try {
    return await uploadCsv(csv, { isDryRun: false, onProgress });
  } finally {
    // An import whose response was lost may still have been committed.
    invalidateQueries(queryKeys.taste, queryKeys.activeSets, queryKeys.searches);
    await queryClient.invalidateQueries({ queryKey: queryKeys.library });
  }
}

async function uploadCsv(
  csv: ArrayBuffer,
  { isDryRun, onProgress }: { isDryRun: boolean; onProgress: ProgressListener },
): Promise<ImportReport> {
  await flushWrites();
  return request('post /imports', {
    query: { dry_run: String(isDryRun) },
    body: csv,
    contentType: 'text/csv',
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}

/** Resolves to the contents of the file. */
export async function fetchExport(format: ExportFormat): Promise<string> {
  await flushWrites();
  const text = await request('get /export', {
    query: { format },
    responseType: 'text',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  // Decoding may drop the byte order mark, without which Excel does not read a CSV as UTF-8.
  return format === 'csv' ? text.replace(/^\uFEFF?/, '\uFEFF') : text;
}
