import { useNavigation } from '@react-navigation/native';

import type { BookSummary } from '@/api/generated/schema';
import { isSignedIn } from '@/auth/sessionStore';
import { useBookActions } from '@/features/records/useBookActions';

/** A guest skips the sheet: the book is marked read after sign-in. */
export function useOpenMarkRead(): (book: BookSummary) => void {
  const navigation = useNavigation();
  const { markRead } = useBookActions();
  return (book) =>
    isSignedIn() ? navigation.navigate('MarkRead', { bookId: book.id }) : markRead(book);
}
