import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { SwitchIndicator } from './SwitchIndicator';

interface SettingsRowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  value?: string;
  onPress?: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Makes the whole row a switch, which `onPress` toggles. */
  isOn?: boolean;
  /** A full-width control below the label, such as a segmented control. */
  children?: ReactNode;
}

export function SettingsRow({
  icon,
  label,
  description,
  value,
  onPress,
  isDestructive = false,
  isLoading = false,
  isOn,
  children,
}: SettingsRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isSwitch = isOn !== undefined;
  const hasChevron = onPress && !isSwitch && !isDestructive && !isLoading;

  const content = (
    <View style={styles.row}>
      <IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} />
      <View style={styles.text}>
        <View style={styles.labelRow}>
          <Text
            variant="bodyMedium"
            color={isDestructive ? 'errorText' : 'text'}
            style={styles.wrappingText}
          >
            {label}
          </Text>
          {value && (
            <Text color="textSecondary" style={styles.wrappingText}>
              {value}
            </Text>
          )}
        </View>
        {description && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {isSwitch && <SwitchIndicator isOn={isOn} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </View>
  );

  return (
    <View>
      {onPress ? (
        <Pressable
          role={isSwitch ? 'switch' : 'button'}
          aria-checked={isOn}
          aria-label={value ? `${label}, ${value}` : label}
          accessibilityHint={description}
          aria-busy={isLoading}
          disabled={isLoading}
          onPress={onPress}
          style={({ pressed }) => pressed && styles.pressed}
        >
          {content}
        </Pressable>
      ) : (
        content
      )}
      {children && <View style={styles.control}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.pressed },
  text: { flex: 1 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrappingText: { maxWidth: '100%' },
  control: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
