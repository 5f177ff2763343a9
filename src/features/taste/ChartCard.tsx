import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

interface ChartCardProps {
  title: string;
  /** Explains the chart, or what it leaves out. */
  note?: string;
  children: ReactNode;
}

export function ChartCard({ title, note, children }: ChartCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <SectionLabel>{title}</SectionLabel>
      <View>{children}</View>
      {note ? (
        <Text variant="small" color="textSecondary">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.lg } });
