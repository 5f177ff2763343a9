import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage, isPermanentError } from '@/api/errors';
import type { ImportReport } from '@/api/generated/schema';
import { commitImport, previewImport } from '@/api/transfer';
import { showToast } from '@/components/toast/toastStore';
import { trackEvent } from '@/features/analytics/analytics';
import { usePlatformServices } from '@/platform/PlatformServicesContext';

import { FileSizeError, readCsvFile, type CsvFile } from './readCsvFile';

const LARGE_FILE_MESSAGE =
  'This file is over the limit of 10 MB. Split it into smaller files and import each one.';
const UNREADABLE_FILE_MESSAGE = "Couldn't open that file. Save it to your phone and try again.";

type ImportState =
  | { step: 'instructions'; errorMessage?: string; onRetry?: () => void }
  | { step: 'checking' | 'importing'; fileName: string; uploadedFraction: number }
  | {
      step: 'preview';
      fileName: string;
      report: ImportReport;
      errorMessage?: string;
      onConfirm: () => void;
    }
  | { step: 'result'; report: ImportReport };

interface ImportFlow {
  state: ImportState;
  isChoosingFile: boolean;
  chooseFile: () => void;
}

export function useImportFlow(): ImportFlow {
  const navigation = useNavigation();
  const { pickCsvFile } = usePlatformServices();
  const [uploadedFraction, setUploadedFraction] = useState(0);

  const commit = useMutation({
    mutationFn: (file: CsvFile) => commitImport(file.contents, setUploadedFraction),
    onMutate: () => setUploadedFraction(0),
    // The import continues after the reader leaves the screen.
    onSuccess: () => {
      trackEvent('import_completed');
      if (!navigation.isFocused()) showToast({ message: 'Your import is finished' });
    },
    onError: (error) => {
      if (navigation.isFocused()) return;
      showToast({ tone: 'error', message: `Couldn't import. ${getErrorMessage(error)}` });
    },
  });

  const preview = useMutation({
    mutationFn: (file: CsvFile) => previewImport(file.contents, setUploadedFraction),
    onMutate: () => setUploadedFraction(0),
  });

  const selection = useMutation({
    mutationFn: () => readCsvFile(pickCsvFile),
    onSuccess: (file) => {
      if (!file) return;
      commit.reset();
      preview.mutate(file);
    },
    onError: () => preview.reset(),
  });

  function getState(): ImportState {
    if (selection.error) {
      const errorMessage =
        selection.error instanceof FileSizeError ? LARGE_FILE_MESSAGE : UNREADABLE_FILE_MESSAGE;
      return { step: 'instructions', errorMessage };
    }
    if (preview.isIdle) return { step: 'instructions' };

    const file = preview.variables;
    const fileName = file.name;
    if (preview.isPending) return { step: 'checking', fileName, uploadedFraction };
    if (preview.isError) {
      const onRetry = isPermanentError(preview.error) ? undefined : () => preview.mutate(file);
      return { step: 'instructions', errorMessage: getErrorMessage(preview.error), onRetry };
    }
    if (commit.isPending) return { step: 'importing', fileName, uploadedFraction };
    if (commit.isSuccess) return { step: 'result', report: commit.data };
    return {
      step: 'preview',
      fileName,
      report: preview.data,
      errorMessage: commit.isError ? getErrorMessage(commit.error) : undefined,
      onConfirm: () => commit.mutate(file),
    };
  }

  return {
    state: getState(),
    isChoosingFile: selection.isPending,
    chooseFile: () => selection.mutate(),
  };
}
