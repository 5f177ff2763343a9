import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/Logo';
import { NAVIGATION_BAR_HEIGHT } from '@/components/NavigationBar';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { CoverWall } from './CoverWall';

interface AuthHeroProps {
  title: string;
  message: ReactNode;
}

/** The covers take the height that the form leaves free. */
export function AuthHero({ title, message }: AuthHeroProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.hero}>
      <View style={[styles.artwork, { minHeight: top + NAVIGATION_BAR_HEIGHT + spacing.lg }]}>
        <CoverWall />
      </View>
      <View style={styles.brand}>
        <Logo size={34} />
        <Text variant="title">Tercet</Text>
      </View>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.sm },
  artwork: {
    flexGrow: 1,
    marginBottom: -spacing.md,
    marginHorizontal: -spacing.screen,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
});
