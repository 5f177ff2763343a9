import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { durations, radii, sizes, spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { hideToast, useToastStore, type Toast } from './toastStore';

const TIMEOUT_MS = 5000;
const ERROR_TIMEOUT_MS = 8000;

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  return (
    <View style={[styles.host, { bottom: bottom + sizes.tabBar + spacing.md }]}>
      {toast && <ToastCard key={toast.id} toast={toast} />}
    </View>
  );
}

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { message, action } = toast;
  const isError = toast.tone === 'error';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(hideToast, isError ? ERROR_TIMEOUT_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message, isError]);

  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(durations.normal)}
      exiting={FadeOut.duration(durations.fast)}
      style={styles.toast}
    >
      {isError && <CircleAlert size={sizes.icon} color={colors.errorText} style={styles.icon} />}
      <Text numberOfLines={4} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="ghost"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        />
      )}
      <IconButton
        variant="ghost"
        icon={X}
        color="textSecondary"
        accessibilityLabel="Hide message"
        onPress={hideToast}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: { position: 'absolute', right: spacing.md, left: spacing.md, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.xs },
  icon: { marginRight: spacing.sm },
  action: { paddingHorizontal: spacing.sm },
}));
