import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

const LABELS = {
  checking: { title: 'Reading your file', serverStatus: 'Matching titles' },
  importing: { title: 'Adding your books', serverStatus: 'Filling your Library' },
};

interface ImportProgressProps {
  step: keyof typeof LABELS;
  fileName: string;
  uploadedFraction: number;
}

export function ImportProgress({
  step,
  fileName,
  uploadedFraction,
}: ImportProgressProps): ReactElement {
  const { colors } = useTheme();
  const { title, serverStatus } = LABELS[step];
  const percentage = Math.floor(uploadedFraction * 100);
  return (
    <ScreenScrollView>
      <EmptyState title={title} message={fileName}>
        <ProgressBar accessibilityLabel="Upload" value={percentage} max={100} />
        <View aria-live="polite" style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.accentText} />
          <Text variant="metadata" color="textSecondary" style={styles.statusText}>
            {percentage < 100 ? `Uploading ${percentage}%` : serverStatus}
          </Text>
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  statusText: { flexShrink: 1 },
});
