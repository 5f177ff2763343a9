import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { Book } from '@/api/generated/schema';
import type { SearchField } from '@/api/hooks/useBookSearch';
import { BookRowSkeleton } from '@/components/BookRow';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { useIsOnline } from '@/offline/connectivity';

import { AddOwnBookButton } from './AddOwnBookButton';
import type { BookSearch } from './recentSearchStore';

export const OFFLINE_MESSAGE = 'Search needs a connection';

const SKELETON_KEYS = [1, 2, 3, 4, 5, 6];

interface SearchEmptyStateProps {
  search: BookSearch;
  results: UseInfiniteQueryResult<Book[]>;
  onChangeField: ((by: SearchField) => void) | undefined;
}

/** Stands in for the rows while there are none: offline, failed, loading or no match. */
export function SearchEmptyState({
  search,
  results,
  onChangeField,
}: SearchEmptyStateProps): ReactElement {
  const isOnline = useIsOnline();
  const retrySearch = (): void => void results.refetch();

  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={OFFLINE_MESSAGE}
        message="We'll search as soon as you're back online."
        action={{ label: 'Retry', onPress: retrySearch, isLoading: results.isFetching }}
      />
    );
  }
  if (results.isError) {
    return (
      <ErrorState
        title="Couldn't search"
        message={getErrorMessage(results.error)}
        onRetry={retrySearch}
        isRetrying={results.isFetching}
      />
    );
  }
  if (results.isPending || results.isPlaceholderData) {
    return (
      <View accessible role="progressbar" aria-label="Searching">
        {SKELETON_KEYS.map((key) => (
          <BookRowSkeleton key={key} />
        ))}
      </View>
    );
  }

  const otherField = search.by === 'title' ? 'author' : 'title';
  return (
    <EmptyState
      icon={SearchX}
      title="No books found"
      message={`No ${search.by} matches “${search.query}”.`}
      action={
        onChangeField && {
          label: `Search by ${otherField} instead`,
          onPress: () => onChangeField(otherField),
        }
      }
    >
      <AddOwnBookButton search={search} />
    </EmptyState>
  );
}
