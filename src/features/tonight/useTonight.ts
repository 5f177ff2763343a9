import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import type { Category, RecommendationSet } from '@/api/generated/schema';
import { useActiveSet } from '@/api/hooks/useActiveSet';
import { showToast } from '@/components/toast/toastStore';
import { useNewSet } from '@/features/sets/useNewSet';
import { useIsOnline } from '@/offline/connectivity';
import { MIN_HISTORY_COUNT, useMissingHistoryCount } from '@/offline/useLibrary';

export type TonightState =
  | { status: 'ready'; set: RecommendationSet; remainingSetCount: number | null }
  | { status: 'historyTooShort'; missingCount: number }
  | { status: 'error'; error: Error }
  | { status: 'loading' | 'offline' | 'limitReached' | 'noCandidates' };

export interface Tonight {
  state: TonightState;
  isGenerating: boolean;
  requestNewSet: () => void;
  /** Refetches the active set, and allows one more attempt to generate a missing one. */
  refresh: () => Promise<unknown>;
}

/** The state of one category. Generates its set if it has none. */
export function useTonight(category: Category): Tonight {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const {
    data: active,
    error: queryError,
    isFetching,
    dataUpdatedAt,
    refetch,
  } = useActiveSet(category);
  const { mutate, reset, isPending, variables, error: mutationError } = useNewSet();
  const missingCount =
    useMissingHistoryCount() ?? (active ? MIN_HISTORY_COUNT - active.history_entry_count : 0);
  const isGenerating = isPending && variables === category;

  const needsSet = active?.set === null && active.remaining_set_count !== 0 && missingCount <= 0;
  // Under Book Burst this screen is mounted but unfocused, and later answers must still count.
  const canGenerate = isFocused && isOnline && !isFetching && !isPending && !queryError;
  const attemptKey = `${category}:${active?.remaining_set_count}`;
  const lastAttemptKey = useRef<string>(null);

  // A failed attempt repeats only after a refresh, a change of screen or category, or a new day.
  useEffect(() => {
    if (!isFocused) lastAttemptKey.current = null;
    if (!needsSet || !canGenerate || lastAttemptKey.current === attemptKey) return;
    lastAttemptKey.current = attemptKey;
    mutate(category);
  }, [isFocused, needsSet, canGenerate, attemptKey, dataUpdatedAt, category, mutate]);

  function getState(): TonightState {
    if (missingCount > 0) return { status: 'historyTooShort', missingCount };
    if (active?.set) {
      return { status: 'ready', set: active.set, remainingSetCount: active.remaining_set_count };
    }
    if (isGenerating) return { status: 'loading' };
    if (!isOnline) return { status: 'offline' };
    if (active?.remaining_set_count === 0) return { status: 'limitReached' };
    const error = queryError ?? (variables === category ? mutationError : null);
    if (!error || isFetching) return { status: 'loading' };
    return getErrorCode(error) === 'not_enough_candidates'
      ? { status: 'noCandidates' }
      : { status: 'error', error };
  }

  function handleNewSetError(error: Error): void {
    if (getErrorCode(error) !== 'daily_limit_reached') {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    } else if (navigation.isFocused()) {
      navigation.navigate('Paywall');
    }
  }

  return {
    state: getState(),
    isGenerating,
    requestNewSet: () => mutate(category, { onError: handleNewSetError }),
    refresh: () => {
      if (!isPending) {
        lastAttemptKey.current = null;
        reset();
      }
      return refetch();
    },
  };
}
