import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/theme/tokens';
import { fonts, fontScaleLimits } from '@/theme/typography';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  /** Keeps `label` for screen readers only, where an icon and a placeholder name the field. */
  isLabelHidden?: boolean;
  isPassword?: boolean;
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isPassword = false,
  icon: Icon,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <View style={[styles.container, Boolean(error ?? hint) && styles.withMessage]}>
      {!isLabelHidden && (
        <Text variant="smallMedium" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {Icon && <Icon size={18} color={isFocused ? colors.accentText : colors.textSecondary} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={isPassword ? false : undefined}
          secureTextEntry={isPassword && !isPasswordVisible}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={fontScaleLimits.default}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="ghost"
            icon={isPasswordVisible ? EyeOff : Eye}
            accessibilityLabel={isPasswordVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
        {trailing}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="errorText">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="small" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  withMessage: { paddingBottom: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  // A `lineHeight` misaligns single-line input text on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
