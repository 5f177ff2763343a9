import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { openLink } from '@/components/openLink';
import { Text } from '@/components/Text';

import { STORE } from './storeLinks';

export function SubscriptionTerms(): ReactElement {
  return (
    <View style={styles.terms}>
      <Text variant="small" color="textSecondary" align="center">
        Billed by {STORE.name}. Renews for the same period and price unless you cancel there at
        least 24 hours before the period ends.
      </Text>
      <Button
        size="small"
        variant="ghost"
        label="Terms of use"
        onPress={() => openLink(STORE.termsUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ terms: { alignItems: 'center' } });
