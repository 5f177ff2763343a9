import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BookSummary } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useOpenMarkRead } from '@/features/markRead/useOpenMarkRead';
import { useBookActions } from '@/features/records/useBookActions';
import { useBookRecords } from '@/offline/useLibrary';
import { spacing } from '@/theme/tokens';

import { useHeroLayout } from './useHeroLayout';

export function RecordButtons({ book }: { book: BookSummary }): ReactElement {
  const { saved, history } = useBookRecords(book.id);
  const actions = useBookActions();
  const openMarkRead = useOpenMarkRead();
  const { isNarrow, isStacked } = useHeroLayout();
  const isLoved = history?.kind === 'loved';
  const saveIcon = saved ? BookmarkCheck : Bookmark;
  const saveVariant = history ? 'secondary' : 'primary';

  return (
    <View style={styles.row}>
      <Button
        label={saved ? 'Saved' : 'Save'}
        icon={isNarrow ? undefined : saveIcon}
        variant={saved ? 'selected' : saveVariant}
        onPress={() => (saved ? actions.remove(book, 'saved') : actions.save(book))}
        style={isStacked ? styles.fullWidth : styles.equalWidth}
      />
      <Button
        label={history ? 'Read' : 'Mark read'}
        icon={isNarrow ? undefined : Check}
        variant={history ? 'selected' : 'secondary'}
        onPress={() => openMarkRead(book)}
        style={styles.equalWidth}
      />
      <IconButton
        icon={Heart}
        accessibilityLabel={isLoved ? 'Loved' : 'Mark loved'}
        variant={isLoved ? 'selected' : 'secondary'}
        isFilled={isLoved}
        onPress={() => actions.setLoved(book, !isLoved)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  equalWidth: { flex: 1 },
  fullWidth: { width: '100%' },
});
