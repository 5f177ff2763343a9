import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ImportedRow, RowIssue } from '@/api/generated/schema';
import { Text } from '@/components/Text';
import { formatAuthors } from '@/lib/formatAuthors';
import { formatNumber } from '@/lib/formatCount';
import { createStyles } from '@/theme/createStyles';
import { sizes, spacing } from '@/theme/tokens';

export function ReportRow({ row }: { row: ImportedRow | RowIssue }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.titleRow}>
        <Text variant="bodyMedium" numberOfLines={2} style={styles.title}>
          {row.title || 'Untitled'}
        </Text>
        <Text variant="metadata" color="textSecondary">
          Row {formatNumber(row.row_number)}
        </Text>
      </View>
      <Text variant="small" color="textSecondary">
        {'reason' in row ? row.reason : formatAuthors(row.authors)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
}));
