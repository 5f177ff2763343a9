import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { ImportReport } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FannedCovers } from '@/components/cover/FannedCovers';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/lib/formatCount';
import { useLibraryList } from '@/offline/useLibrary';
import { spacing } from '@/theme/tokens';

import { ImportFooter } from './ImportFooter';
import { countImportedBooks, REPORT_SECTIONS } from './reportSections';

const COVER_COUNT = 3;
const SUMMARY_SECTIONS = ['matched', 'added', 'skipped'] as const;

interface ImportResultProps {
  report: ImportReport;
  onOpenTonight: () => void;
  onOpenLibrary: (tab: 'Read' | 'Saved') => void;
}

export function ImportResult({
  report,
  onOpenTonight,
  onOpenLibrary,
}: ImportResultProps): ReactElement {
  const importedItems = useLibraryList('history').filter(
    ({ record }) => record.source === 'import',
  );
  const lovedItems = importedItems.filter(({ record }) => record.kind === 'loved');
  const coverItems = lovedItems.length >= COVER_COUNT ? lovedItems : importedItems;
  const bookCount = countImportedBooks(report);
  // A retry adds nothing when the first attempt was committed but its response was lost.
  const title =
    bookCount > 0 ? `${formatCount(bookCount, 'book')} added` : 'Your Library is up to date';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <FannedCovers books={coverItems.map(({ book }) => book)} />
        <View style={styles.text}>
          <Text role="heading" variant="largeTitle" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            Your next picks will learn from them, and never repeat them.
          </Text>
        </View>
        <View style={styles.summary}>
          {SUMMARY_SECTIONS.filter((name) => report[name].length > 0).map((name) => {
            const { label, icon, tone } = REPORT_SECTIONS[name];
            const rowCount = formatNumber(report[name].length);
            return (
              <Chip
                key={name}
                label={`${label} ${rowCount}`}
                icon={icon}
                iconColor={`${tone}Text`}
              />
            );
          })}
        </View>
      </ScreenScrollView>
      <ImportFooter>
        <Button label="See tonight's picks" size="large" onPress={onOpenTonight} />
        <Button
          label="Open Library"
          variant="secondary"
          size="large"
          onPress={() => onOpenLibrary(importedItems.length > 0 ? 'Read' : 'Saved')}
        />
      </ImportFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingBottom: spacing.lg,
  },
  text: { gap: spacing.sm, maxWidth: 300 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
