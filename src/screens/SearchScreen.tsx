import { useEffect, type ReactElement } from 'react';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useHeaderCollapse } from '@/components/useHeaderCollapse';
import { addRecentSearch } from '@/features/search/recentSearchStore';
import { SearchControls } from '@/features/search/SearchControls';
import { SearchResults } from '@/features/search/SearchResults';
import { SearchSuggestions } from '@/features/search/SearchSuggestions';
import { useSearchInput } from '@/features/search/useSearchInput';

export function SearchScreen(): ReactElement {
  const input = useSearchInput();
  const { isCollapsed, onScroll, expandHeader } = useHeaderCollapse();
  const hasQuery = input.query !== null;

  useEffect(() => expandHeader(), [expandHeader, hasQuery]);

  return (
    <Screen>
      <Header label="Find a book" title="Search" isCollapsed={isCollapsed}>
        <SearchControls input={input} />
      </Header>
      {input.query === null ? (
        <SearchSuggestions onSelect={input.submitSearch} onScroll={onScroll} />
      ) : (
        <SearchResults
          query={input.query}
          by={input.by}
          onSelectResult={addRecentSearch}
          onChangeField={input.setField}
          onScroll={onScroll}
        />
      )}
    </Screen>
  );
}
