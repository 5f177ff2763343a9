import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';

import type { BookSummary } from '@/api/generated/schema';
import { BookRow } from '@/components/BookRow';
import { formatCount } from '@/lib/formatCount';

import { getFinishDate, getRecordDate, type BookItem } from './groupByMonth';

interface RecordRowProps extends BookItem {
  hasYear: boolean;
  onRemove?: (book: BookSummary) => void;
}

export const RecordRow = memo(function RecordRow({
  book,
  record,
  hasYear,
  onRemove,
}: RecordRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <BookRow
      book={book}
      rating={'rating' in record ? record.rating : null}
      metadata={formatMetadata({ book, record }, hasYear)}
      onPress={() => navigation.navigate('BookDetail', { bookId: book.id })}
      onRemove={onRemove && (() => onRemove(book))}
    />
  );
});

function formatMetadata({ book, record }: BookItem, hasYear: boolean): string {
  const date = format(getRecordDate(record), hasYear ? 'MMM d, yyyy' : 'MMM d');
  if (!('kind' in record)) {
    return book.page_count ? `${date} · ${formatCount(book.page_count, 'page')}` : date;
  }
  const dateLabel = getFinishDate(record) ? date : `Added ${date}`;
  return record.kind === 'loved' ? `Loved · ${dateLabel}` : dateLabel;
}
