import { useEffect, useState } from 'react';

import { MIN_SEARCH_LENGTH, type SearchField } from '@/api/hooks/useBookSearch';

import { addRecentSearch, type BookSearch } from './recentSearchStore';

const DEBOUNCE_MS = 250;

export interface SearchInput {
  text: string;
  by: SearchField;
  /** The debounced, trimmed `text`; null while it is below `MIN_SEARCH_LENGTH`. */
  query: string | null;
  setText: (text: string) => void;
  setField: (by: SearchField) => void;
  /** Searches without the debounce and adds to the recent searches. */
  submitSearch: (search: BookSearch) => void;
}

function parseQuery(text: string): string | null {
  const query = text.trim();
  return query.length >= MIN_SEARCH_LENGTH ? query : null;
}

export function useSearchInput(): SearchInput {
  const [text, setTextState] = useState('');
  const [by, setBy] = useState<SearchField>('title');
  const [query, setQuery] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(parseQuery(text)), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function setText(nextText: string): void {
    setTextState(nextText);
    if (parseQuery(nextText) === null) setQuery(null);
  }

  function setField(field: SearchField): void {
    setBy(field);
    setQuery(parseQuery(text));
  }

  function submitSearch(search: BookSearch): void {
    const submittedQuery = parseQuery(search.query);
    if (submittedQuery === null) return;
    setTextState(search.query);
    setBy(search.by);
    setQuery(submittedQuery);
    addRecentSearch({ query: submittedQuery, by: search.by });
  }

  return { text, by, query, setText, setField, submitSearch };
}
