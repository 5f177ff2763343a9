import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { openLink } from '@/components/openLink';
import { Text } from '@/components/Text';
import { usePlatformServices } from '@/platform/PlatformServicesContext';

import { STORE } from './storeLinks';

export function SubscriptionTerms(): ReactElement {
  const { privacyPolicyUrl } = usePlatformServices();
  return (
    <View style={styles.terms}>
      <Text variant="small" color="textSecondary" align="center">
        Billed by {STORE.name}. Renews for the same period and price unless you cancel there at
        least 24 hours before the period ends.
      </Text>
      <View style={styles.links}>
        <Button
          size="small"
          variant="ghost"
          label="Terms of use"
          onPress={() => openLink(STORE.termsUrl)}
        />
        <Button
          size="small"
          variant="ghost"
          label="Privacy policy"
          onPress={() => openLink(privacyPolicyUrl)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { alignItems: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
