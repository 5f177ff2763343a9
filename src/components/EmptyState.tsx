import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Button } from './Button';
import type { CoverBook } from './cover/coverDesign';
import { FannedCovers } from './cover/FannedCovers';
import { IconTile, type Tone } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  /** Without an icon, the illustration is three fanned covers. */
  icon?: LucideIcon;
  tone?: Tone;
  /** The covers to fan in place of the illustration's. */
  books?: readonly CoverBook[];
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; icon?: LucideIcon; isLoading?: boolean };
  /** Omits the vertical padding, so that two buttons fit a tab on a 568-point screen. */
  isCompact?: boolean;
  /** Shown below the button, such as a secondary action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  books,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {icon ? <IconTile icon={icon} tone={tone} size="large" /> : <FannedCovers books={books} />}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.screen,
  },
  compact: { paddingVertical: 0 },
  text: { gap: spacing.sm, maxWidth: 300 },
  actions: { gap: spacing.xs, minWidth: 180, maxWidth: '100%' },
});
