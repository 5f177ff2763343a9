import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { ErrorState } from '@/components/ErrorState';
import { ScreenScrollView } from '@/components/ScreenScrollView';

interface LibraryErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function LibraryErrorState({ error, onRetry }: LibraryErrorStateProps): ReactElement {
  return (
    <ScreenScrollView>
      <ErrorState
        title="Couldn't load your Library"
        message={getErrorMessage(error)}
        onRetry={() => void onRetry()}
      />
    </ScreenScrollView>
  );
}
