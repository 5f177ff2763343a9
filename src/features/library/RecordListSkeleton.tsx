import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookRowSkeleton } from '@/components/BookRow';
import { HEADER_OVERLAP } from '@/components/Header';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/theme/tokens';

const ROW_COUNT = 7;

export function RecordListSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading your books" style={styles.list}>
      <Skeleton width={120} height={12} style={styles.heading} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <BookRowSkeleton key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', paddingTop: HEADER_OVERLAP + spacing.sm },
  heading: { marginTop: spacing.xs, marginBottom: spacing.xs, marginLeft: spacing.screen },
});
