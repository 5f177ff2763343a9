import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportedRow, ImportReport, RowIssue } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { formatCount } from '@/lib/formatCount';
import { spacing } from '@/theme/tokens';

import { ImportFooter } from './ImportFooter';
import { ReportRow } from './ReportRow';
import { countImportedBooks, REPORT_SECTIONS, SECTION_NAMES } from './reportSections';
import { ReportTabs } from './ReportTabs';

interface ImportPreviewProps {
  fileName: string;
  report: ImportReport;
  errorMessage?: string;
  isChoosingFile: boolean;
  onChooseFile: () => void;
  onConfirm: () => void;
}

export function ImportPreview({
  fileName,
  report,
  errorMessage,
  isChoosingFile,
  onChooseFile,
  onConfirm,
}: ImportPreviewProps): ReactElement {
  const [sectionName, setSectionName] = useState(
    SECTION_NAMES.find((name) => report[name].length > 0) ?? 'matched',
  );
  const hasLargeText = useHasLargeText();
  const rows: (ImportedRow | RowIssue)[] = report[sectionName];
  const { description, emptyDescription } = REPORT_SECTIONS[sectionName];
  const bookCount = countImportedBooks(report);

  const header = (
    <View style={styles.header}>
      {errorMessage && <InlineAlert message={errorMessage} />}
      <View style={[styles.titleRow, hasLargeText && styles.titleColumn]}>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {bookCount > 0 ? `${formatCount(bookCount, 'book')} to add` : 'Nothing new to add'}
          </Text>
          <Text variant="metadata" color="textSecondary" numberOfLines={2}>
            {formatCount(report.row_count, 'row')} in {fileName}
          </Text>
        </View>
        {bookCount > 0 && (
          <Button
            label="Change"
            accessibilityLabel="Choose another file"
            variant="secondary"
            size="small"
            isLoading={isChoosingFile}
            onPress={onChooseFile}
          />
        )}
      </View>
      <ReportTabs report={report} value={sectionName} onChange={setSectionName} />
      <Text variant="small" color="textSecondary">
        {rows.length > 0 ? description : emptyDescription}
      </Text>
    </View>
  );

  return (
    <>
      <FlashList data={rows} renderItem={renderRow} ListHeaderComponent={header} />
      <ImportFooter>
        {bookCount > 0 ? (
          <Button
            label={`Import ${formatCount(bookCount, 'book')}`}
            size="large"
            isDisabled={isChoosingFile}
            onPress={onConfirm}
          />
        ) : (
          <Button
            label="Choose another file"
            size="large"
            isLoading={isChoosingFile}
            onPress={onChooseFile}
          />
        )}
      </ImportFooter>
    </>
  );
}

function renderRow({ item }: { item: ImportedRow | RowIssue }): ReactElement {
  return <ReportRow row={item} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleColumn: { flexDirection: 'column', alignItems: 'stretch' },
  titles: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
