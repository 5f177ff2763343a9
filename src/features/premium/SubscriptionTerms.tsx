import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { openLink } from '@/components/openLink';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { STORE } from './storeLinks';
import type { Paywall } from './usePaywall';

export function SubscriptionTerms({ paywall }: { paywall: Paywall }): ReactElement {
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
          label="Restore purchases"
          isDisabled={paywall.isBuying}
          isLoading={paywall.isRestoring}
          onPress={paywall.restore}
        />
        <Button
          size="small"
          variant="ghost"
          label="Terms of use"
          onPress={() => openLink(STORE.termsUrl)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
