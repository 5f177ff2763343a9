import type { ReactElement } from 'react';

import { useBook } from '@/api/hooks/useBook';
import { MarkReadForm } from '@/features/markRead/MarkReadForm';
import type { RootScreenProps } from '@/navigation/types';
import { useCloseRoute } from '@/navigation/useCloseRoute';

/** Opens only from a screen that shows the book, so the book is cached. */
export function MarkReadScreen({ route }: RootScreenProps<'MarkRead'>): ReactElement | null {
  const { book } = useBook(route.params.bookId);
  const closeSheet = useCloseRoute();
  return book ? <MarkReadForm book={book} onClose={closeSheet} /> : null;
}
