import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { flushWrites } from '@/offline/writeSync';

import { request, TRANSFER_TIMEOUT_MS } from '../client';
import type { ImportReport } from '../generated/schema';
import { invalidateQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';

interface ImportVariables {
  csv: string;
  isDryRun: boolean;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export function useImportLibrary(): UseMutationResult<ImportReport, Error, ImportVariables> {
  return useMutation({
    mutationFn: async ({ csv, isDryRun, onProgress }) => {
      await flushWrites();
      return request('post /imports', {
        query: { dry_run: String(isDryRun) },
        body: csv,
        contentType: 'text/csv; charset=utf-8',
        timeout: TRANSFER_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
    },
    // An import whose response was lost may still have been committed.
    onSettled: (_report, _error, { isDryRun }) => {
      if (isDryRun) return;
      invalidateQueries(
        queryKeys.library,
        queryKeys.taste,
        queryKeys.activeSets,
        queryKeys.searches,
      );
    },
  });
}

/** Resolves to the contents of the file. */
export function useExportData(): UseMutationResult<string, Error, 'csv' | 'json'> {
  return useMutation({
    mutationFn: async (format) => {
      await flushWrites();
      return request('get /export', {
        query: { format },
        responseType: 'text',
        timeout: TRANSFER_TIMEOUT_MS,
      });
    },
  });
}
