import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { Book } from '@/api/generated/schema';
import { BookRow } from '@/components/BookRow';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useBookActions } from '@/features/records/useBookActions';
import type { RootScreenProps } from '@/navigation/types';
import { useBookRecords } from '@/offline/useLibrary';

import { formatResultMetadata } from './formatResultMetadata';

interface SearchResultRowProps {
  book: Book;
  /** Called when the reader opens the book or marks it read. */
  onSelect: (() => void) | undefined;
}

export const SearchResultRow = memo(function SearchResultRow({
  book,
  onSelect,
}: SearchResultRowProps): ReactElement {
  const navigation = useNavigation<RootScreenProps<'Tabs' | 'AuthorSearch'>['navigation']>();
  const records = useBookRecords(book.id);
  const { markRead } = useBookActions();
  const hasLargeText = useHasLargeText();

  function openRoute(name: 'BookDetail' | 'MarkRead'): void {
    // The second tap of a double tap would push the route again.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    onSelect?.();
    navigation.push(name, { bookId: book.id });
  }

  function addToRead(): void {
    // The keyboard would cover the toast with Undo.
    Keyboard.dismiss();
    onSelect?.();
    markRead(book, { source: 'search' });
  }

  function renderAction(): ReactElement {
    if (records.history) {
      return (
        <IconButton
          icon={Check}
          variant="selected"
          accessibilityLabel={`Edit your rating and date for ${book.title}`}
          onPress={() => openRoute('MarkRead')}
        />
      );
    }
    const buttonProps = {
      icon: Plus,
      accessibilityLabel: `Add ${book.title} to Read`,
      onPress: addToRead,
    };
    if (hasLargeText) return <IconButton {...buttonProps} />;
    return <Button label="Read" variant="secondary" size="small" {...buttonProps} />;
  }

  return (
    <BookRow
      book={book}
      metadata={formatResultMetadata(book, records) || undefined}
      rating={records.history?.rating}
      onPress={() => openRoute('BookDetail')}
      trailing={renderAction()}
    />
  );
});
