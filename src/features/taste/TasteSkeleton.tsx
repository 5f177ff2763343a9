import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { radii, spacing } from '@/theme/tokens';

import { TASTE_HERO_HEIGHT } from './TasteHero';

export function TasteSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading your taste" style={styles.skeleton}>
      <Skeleton height={TASTE_HERO_HEIGHT} radius={radii.card} />
      <Skeleton height={460} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
