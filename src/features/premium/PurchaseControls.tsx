import type { UseQueryResult } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { Product } from '@/platform/billing';
import { createStyles } from '@/theme/createStyles';
import { sizes, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';

import { formatPrice } from './formatPrice';
import type { Paywall } from './usePaywall';

interface PurchaseControlsProps {
  productQuery: UseQueryResult<Product | null>;
  paywall: Paywall;
}

export function PurchaseControls({ productQuery, paywall }: PurchaseControlsProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const product = productQuery.data;
  const isUnavailable = !product && !productQuery.isPending;

  return (
    <View style={[styles.controls, { paddingBottom: bottom + spacing.md }]}>
      {paywall.notice && <InlineAlert {...paywall.notice} />}
      {isUnavailable ? (
        <>
          <InlineAlert tone="warning" message="The store isn't offering Premium right now." />
          <Button
            size="large"
            variant="secondary"
            label="Retry"
            icon={RefreshCw}
            isLoading={productQuery.isFetching}
            onPress={() => void productQuery.refetch()}
          />
        </>
      ) : (
        <>
          {product ? (
            <Text variant="title" align="center">
              {formatPrice(product)}
            </Text>
          ) : (
            <Skeleton width={150} height={typography.title.lineHeight} style={styles.skeleton} />
          )}
          <Button
            size="large"
            label="Buy Premium"
            isDisabled={!product || paywall.isRestoring}
            isLoading={paywall.isBuying}
            onPress={paywall.buy}
          />
          <Text variant="small" color="textSecondary" align="center">
            Renews automatically. Cancel anytime.
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  skeleton: { alignSelf: 'center' },
}));
