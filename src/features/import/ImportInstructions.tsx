import FileUp from 'lucide-react-native/icons/file-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FannedCovers } from '@/components/cover/FannedCovers';
import { InlineAlert } from '@/components/InlineAlert';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/offline/connectivity';
import { spacing } from '@/theme/tokens';

import { ExportSteps } from './ExportSteps';
import { ImportFooter } from './ImportFooter';

interface ImportInstructionsProps {
  errorMessage?: string;
  isChoosingFile: boolean;
  onChooseFile: () => void;
  /** Sends the same file again. */
  onRetry?: () => void;
}

export function ImportInstructions({
  errorMessage,
  isChoosingFile,
  onChooseFile,
  onRetry,
}: ImportInstructionsProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {/* The key scrolls back to the top, where a new error is shown. */}
      <ScreenScrollView key={errorMessage} contentContainerStyle={styles.content}>
        {errorMessage && <InlineAlert message={errorMessage} />}
        {!errorMessage && !isOnline && <OfflineBanner message="Importing needs a connection." />}
        <View style={styles.introduction}>
          {!errorMessage && <FannedCovers />}
          <Text role="heading" variant="title" align="center">
            Bring your books with you
          </Text>
          <Text color="textSecondary" align="center">
            Shelves, ratings and dates come too. You'll see a preview first.
          </Text>
        </View>
        <ExportSteps />
        <Text variant="metadata" color="textSecondary" align="center">
          CSV · up to 10 MB and 20,000 rows
        </Text>
      </ScreenScrollView>
      <ImportFooter>
        {onRetry && <Button label="Retry" icon={RefreshCw} size="large" onPress={onRetry} />}
        <Button
          label={errorMessage ? 'Choose another file' : 'Choose a file'}
          icon={FileUp}
          variant={onRetry ? 'secondary' : 'primary'}
          size="large"
          isLoading={isChoosingFile}
          onPress={onChooseFile}
        />
      </ImportFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingBottom: spacing.lg },
  introduction: { alignItems: 'center', gap: spacing.sm },
});
