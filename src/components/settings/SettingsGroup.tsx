import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { sizes, spacing } from '@/theme/tokens';

import { Card } from '../Card';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';

interface SettingsGroupProps {
  label?: string;
  footer?: string;
  children: ReactNode;
}

export function SettingsGroup({ label, footer, children }: SettingsGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {label && <SectionLabel style={styles.caption}>{label}</SectionLabel>}
      <Card>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </Card>
      {footer && (
        <Text variant="small" color="textSecondary" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  divider: { borderTopWidth: sizes.border, borderColor: colors.border },
}));
