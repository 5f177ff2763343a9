import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Book, Category } from '@/api/generated/schema';
import { useBurstCards } from '@/api/hooks/useBurstCards';
import { trackEvent } from '@/features/analytics/analytics';
import { useLibraryQuery } from '@/offline/useLibrary';

import { createBurstSession, SESSION_CARD_COUNT, type BurstSession } from './burstSession';
import { useSkippedBooksStore } from './skippedBooksStore';

const MIN_ANSWER_COUNT = 5;

export interface Burst extends BurstSession {
  /** The session's remaining cards, top card first. */
  cards: Book[];
  /** A request matters only when no card is left to show. */
  status: 'active' | 'complete' | 'loading' | 'error' | 'exhausted';
  /** A skip is not an answer. */
  canFinish: boolean;
  error: Error | null;
  retry: () => void;
}

/** One Book Burst. After each action, the cards behind the visible ones are fetched again. */
export function useBurst(initialCategory: Category): Burst {
  const [store] = useState(() => createBurstSession(initialCategory));
  const session = useStore(store);
  const { category, decks, results, excludedIds, receiveCards, removeRecordedCards } = session;
  const remainingCount = SESSION_CARD_COUNT - results.length;
  const skippedIds = useSkippedBooksStore((state) => state.ids);
  const { data, error, isFetching, refetch } = useBurstCards({
    category,
    skippedIds,
    excludedIds,
    isEnabled: remainingCount > 0,
  });
  const libraryDownloadTime = useLibraryQuery().dataUpdatedAt;

  useEffect(() => {
    if (data) receiveCards(data.items);
  }, [data, receiveCards]);
  // An import or another device can record a book that is already in the deck.
  useEffect(removeRecordedCards, [libraryDownloadTime, removeRecordedCards]);
  useEffect(() => trackEvent('burst_started'), []);

  const cards = decks[category].slice(0, remainingCount);

  function getStatus(): Burst['status'] {
    if (remainingCount === 0) return 'complete';
    if (cards.length > 0) return 'active';
    if (error && !isFetching) return 'error';
    return data?.items === session.receivedBooks ? 'exhausted' : 'loading';
  }

  const answerCount = results.filter(({ action }) => action !== 'skipped').length;
  const canFinish = answerCount >= MIN_ANSWER_COUNT;
  return { ...session, cards, status: getStatus(), canFinish, error, retry: () => void refetch() };
}
