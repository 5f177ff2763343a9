import ExternalLink from 'lucide-react-native/icons/external-link';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BookSummary } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { openLink } from '@/components/openLink';
import { useBookActions } from '@/features/records/useBookActions';
import { useBookRecords } from '@/offline/useLibrary';
import { spacing } from '@/theme/tokens';

export function SecondaryActions({ book }: { book: BookSummary }): ReactElement {
  const { history, dismissed } = useBookRecords(book.id);
  const { dismiss } = useBookActions();
  const { info_link } = book;
  return (
    <View style={styles.row}>
      {info_link !== null && (
        <Button
          label="Find a copy"
          icon={ExternalLink}
          variant="secondary"
          size="small"
          onPress={() => openLink(info_link)}
        />
      )}
      {!history && !dismissed && (
        <Button
          label="Dismiss"
          icon={X}
          variant="secondary"
          size="small"
          onPress={() => dismiss(book)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
