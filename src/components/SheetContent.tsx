import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Decorative; omitted when large text needs the width. */
  leading?: ReactNode;
  onClose?: () => void;
  children: ReactNode;
}

/** Root of a form sheet route. It does not grow, so the `fitToContents` detent can measure it. */
export function SheetContent({
  title,
  subtitle,
  leading,
  onClose,
  children,
}: SheetContentProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { top, bottom } = useSafeAreaInsets();
  // The sheet measures its content without a height limit, so taller content would not scroll.
  const maxHeight = useSafeAreaFrame().height - top;
  // iOS adds the bottom inset to the detent and to the scroll view itself.
  const paddingBottom = spacing.xl + (Platform.OS === 'ios' ? 0 : bottom);
  return (
    <ScrollView
      nestedScrollEnabled
      automaticallyAdjustKeyboardInsets
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentInsetAdjustmentBehavior="always"
      style={[styles.sheet, { maxHeight }]}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={styles.header}>
        {!hasLargeText && leading}
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle && (
            <Text color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {onClose && <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />}
      </View>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.xl, paddingTop: spacing.section, paddingHorizontal: spacing.screen },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));
