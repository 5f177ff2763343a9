import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BookSummary } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useBookActions } from '@/features/records/useBookActions';
import { useBookRecords } from '@/offline/useLibrary';
import { radii, spacing } from '@/theme/tokens';

export function DismissedNotice({ book }: { book: BookSummary }): ReactElement | null {
  const { dismissed } = useBookRecords(book.id);
  const { remove } = useBookActions();
  const hasLargeText = useHasLargeText();
  if (!dismissed) return null;
  return (
    <Card style={[styles.card, !hasLargeText && styles.row]}>
      <IconTile icon={EyeOff} tone="warning" />
      <View style={styles.text}>
        <Text variant="smallStrong">You dismissed this book</Text>
        <Text variant="small" color="textSecondary">
          We won't recommend it.
        </Text>
      </View>
      <Button
        label="Restore"
        variant="secondary"
        size="small"
        onPress={() => remove(book, 'dismissed')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1 },
});
