import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { ErrorState } from '@/components/ErrorState';

export function BookLoadError({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <ErrorState
      title="Couldn't load this book — retry"
      message={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}
