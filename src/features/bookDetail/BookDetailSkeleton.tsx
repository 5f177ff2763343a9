import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COVER_HEIGHT_RATIO } from '@/components/cover/Cover';
import { Skeleton } from '@/components/Skeleton';
import { radii, spacing } from '@/theme/tokens';

import { Synopsis } from './Synopsis';
import { useHeroLayout } from './useHeroLayout';

export function BookDetailSkeleton(): ReactElement {
  const { coverWidth, isNarrow } = useHeroLayout();
  return (
    <>
      <View accessible role="progressbar" aria-label="Loading book" style={styles.summary}>
        <View style={styles.hero}>
          <Skeleton
            width={coverWidth}
            height={coverWidth * COVER_HEIGHT_RATIO}
            radius={radii.cover}
          />
          <View style={styles.facts}>
            <Skeleton width="86%" height={24} />
            <Skeleton width="60%" height={16} />
            <Skeleton width="68%" height={12} />
            <Skeleton width="52%" height={16} />
          </View>
        </View>
        <Skeleton width="76%" height={30} radius={radii.card} />
        <View style={styles.controls}>
          <Skeleton height={48} radius={radii.button} />
          <Skeleton height={isNarrow ? 82 : 50} radius={radii.button} />
        </View>
      </View>
      <Synopsis description={undefined} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  hero: { flexDirection: 'row', gap: spacing.lg },
  facts: { flex: 1, justifyContent: 'flex-end', gap: spacing.md },
  controls: { gap: spacing.sm },
});
