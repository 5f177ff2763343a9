import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { SheetContent } from './SheetContent';
import { Text } from './Text';

interface ConfirmationContentProps {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Shown above the buttons, such as an `InlineAlert`. */
  children?: ReactNode;
}

export function ConfirmationContent({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  children,
}: ConfirmationContentProps): ReactElement {
  return (
    <SheetContent
      title={title}
      leading={<IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} size="medium" />}
    >
      <Text color="textSecondary">{message}</Text>
      {children}
      <View style={styles.actions}>
        <Button
          size="large"
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          size="large"
          variant="secondary"
          label={cancelLabel}
          isDisabled={isLoading}
          onPress={onCancel}
        />
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
