import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Book } from '@/api/generated/schema';
import { BookRowSkeleton } from '@/components/BookRow';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { AddOwnBookButton } from './AddOwnBookButton';
import type { BookSearch } from './recentSearchStore';

interface SearchResultsFooterProps {
  search: BookSearch;
  results: UseInfiniteQueryResult<Book[]>;
}

export function SearchResultsFooter({ search, results }: SearchResultsFooterProps): ReactElement {
  if (results.hasNextPage && !results.isError) return <BookRowSkeleton />;
  return (
    <View style={styles.footer}>
      <Text variant="small" color="textSecondary" align="center">
        {results.hasNextPage ? "Couldn't load more books." : "Can't find your book?"}
      </Text>
      {results.hasNextPage ? (
        <Button
          label="Retry"
          icon={RefreshCw}
          variant="ghost"
          isLoading={results.isFetching}
          onPress={() => void results.fetchNextPage()}
        />
      ) : (
        <AddOwnBookButton search={search} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.section, paddingHorizontal: spacing.screen },
});
