import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

interface PasswordIntroProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function PasswordIntro({ icon, title, children }: PasswordIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} size="large" />
      <Text role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.sm }, title: { marginTop: spacing.sm } });
