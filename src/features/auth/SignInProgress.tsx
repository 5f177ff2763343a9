import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

export function SignInProgress(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Logo size={72} />
      <Text role="heading" variant="title" align="center">
        Signing you in
      </Text>
      <ActivityIndicator aria-hidden color={colors.accentText} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
