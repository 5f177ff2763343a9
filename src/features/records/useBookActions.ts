import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { BookSummary, HistoryWrite } from '@/api/generated/schema';
import { isSignedIn, setPendingAction } from '@/auth/sessionStore';
import { getBookRecords } from '@/offline/libraryStore';
import type { Change, ListName } from '@/offline/libraryWrite';

import { changeRecordsWithToast } from './changeRecords';

type HistoryFields = Partial<Pick<HistoryWrite, 'source' | 'kind' | 'rating' | 'finished_on'>>;

interface BookActions {
  save: (book: BookSummary) => void;
  dismiss: (book: BookSummary) => void;
  /** An omitted field keeps its value, and null clears it. `source` defaults to 'detail'. */
  markRead: (book: BookSummary, fields?: HistoryFields) => void;
  setLoved: (book: BookSummary, isLoved: boolean) => void;
  rate: (book: BookSummary, rating: number | null) => void;
  remove: (book: BookSummary, list: ListName) => void;
}

/** A guest is sent to Welcome, and the action completes after sign-in. */
export function useBookActions(): BookActions {
  const navigation = useNavigation();
  return useMemo(() => {
    function applyChange(book: BookSummary, change: Change): void {
      if (isSignedIn()) {
        changeRecordsWithToast(book, change);
      } else {
        setPendingAction({ book, change });
        navigation.navigate('Welcome');
      }
    }

    function markRead(book: BookSummary, fields: HistoryFields = {}): void {
      const source = getBookRecords(book.id).history?.source ?? fields.source ?? 'detail';
      applyChange(book, { ...fields, action: 'put', list: 'history', source });
    }

    return {
      save: (book) => applyChange(book, { action: 'put', list: 'saved' }),
      dismiss: (book) => applyChange(book, { action: 'put', list: 'dismissed' }),
      markRead,
      setLoved: (book, isLoved) => markRead(book, { kind: isLoved ? 'loved' : 'read' }),
      rate: (book, rating) => markRead(book, { rating }),
      remove: (book, list) => applyChange(book, { action: 'delete', list }),
    };
  }, [navigation]);
}
