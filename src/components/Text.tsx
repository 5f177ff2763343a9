import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { fontScaleLimits, typography, type TextVariant } from '@/theme/typography';

/** Keys of `Colors` that are meant for text and icons. */
export type TextColor = keyof ReturnType<typeof useColorStyles>;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={fontScaleLimits[variant === 'largeTitle' ? 'compact' : 'default']}
      style={[styles[variant], colorStyles[color], align && styles[align], style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createStyles(({ colors }) => ({
  text: { color: colors.text },
  textSecondary: { color: colors.textSecondary },
  accentText: { color: colors.accentText },
  successText: { color: colors.successText },
  warningText: { color: colors.warningText },
  errorText: { color: colors.errorText },
  onAccent: { color: colors.onAccent },
  onFill: { color: colors.onFill },
}));
