import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { usePlatformServices } from '@/platform/PlatformServicesContext';
import { spacing } from '@/theme/tokens';

export function AppVersion(): ReactElement {
  const { appVersion } = usePlatformServices();
  return (
    <View style={styles.version}>
      <Logo size={20} />
      <Text variant="metadata" color="textSecondary">
        Tercet {appVersion}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  version: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.sm },
});
