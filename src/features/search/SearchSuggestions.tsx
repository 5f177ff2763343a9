import History from 'lucide-react-native/icons/history';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { HEADER_OVERLAP } from '@/components/Header';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionLabel } from '@/components/SectionLabel';
import { useIsOnline } from '@/offline/connectivity';
import { useLibraryList } from '@/offline/useLibrary';
import { spacing } from '@/theme/tokens';

import { AuthorTile } from './AuthorTile';
import { clearRecentSearches, useRecentSearchStore, type BookSearch } from './recentSearchStore';
import { OFFLINE_MESSAGE } from './SearchEmptyState';
import { getSuggestedAuthors } from './suggestedAuthors';

interface SearchSuggestionsProps {
  onSelect: (search: BookSearch) => void;
  onScroll: ScrollViewProps['onScroll'];
}

export function SearchSuggestions({ onSelect, onScroll }: SearchSuggestionsProps): ReactElement {
  const isOnline = useIsOnline();
  const searches = useRecentSearchStore((state) => state.searches);
  const history = useLibraryList('history');
  const suggestions = useMemo(() => getSuggestedAuthors(history), [history]);

  function selectSearch(search: BookSearch): void {
    Keyboard.dismiss();
    onSelect(search);
  }

  return (
    <ScreenScrollView
      onScroll={onScroll}
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    >
      {!isOnline && <OfflineBanner message={OFFLINE_MESSAGE} />}
      {searches.length > 0 && (
        <View style={styles.recentSection}>
          <View style={styles.recentHeader}>
            <SectionLabel>Recent</SectionLabel>
            <Button
              label="Clear"
              accessibilityLabel="Clear recent searches"
              variant="ghost"
              size="small"
              onPress={clearRecentSearches}
              style={styles.clearButton}
            />
          </View>
          <View style={styles.chips}>
            {searches.map((search) => (
              <Chip
                key={`${search.by}:${search.query}`}
                label={search.query}
                icon={search.by === 'author' ? UserRound : History}
                iconColor="textSecondary"
                onPress={() => selectSearch(search)}
              />
            ))}
          </View>
        </View>
      )}
      <View style={styles.authorSection}>
        <SectionLabel>Start with an author</SectionLabel>
        <View style={styles.tiles}>
          {suggestions.map((suggestion) => (
            <AuthorTile
              key={suggestion.author}
              {...suggestion}
              onPress={() => selectSearch({ query: suggestion.author, by: 'author' })}
            />
          ))}
        </View>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: HEADER_OVERLAP + spacing.sm },
  recentSection: { marginVertical: -spacing.sm },
  recentHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  clearButton: { marginRight: -spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  authorSection: { gap: spacing.md, marginTop: spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
