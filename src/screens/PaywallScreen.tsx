import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/Backdrop';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useHeaderCollapse } from '@/components/useHeaderCollapse';
import { PlanComparison } from '@/features/premium/PlanComparison';
import { PremiumPitch } from '@/features/premium/PremiumPitch';
import { PurchaseControls } from '@/features/premium/PurchaseControls';
import { SubscriptionTerms } from '@/features/premium/SubscriptionTerms';
import { usePaywall } from '@/features/premium/usePaywall';
import { usePremiumProduct } from '@/features/premium/usePremium';
import { useCloseRoute } from '@/navigation/useCloseRoute';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

export function PaywallScreen(): ReactElement {
  const closeRoute = useCloseRoute();
  const { colors } = useTheme();
  const { isCollapsed, onScroll } = useHeaderCollapse();
  const productQuery = usePremiumProduct();
  const paywall = usePaywall();
  // With large text, pinned controls would leave no room to scroll the rest.
  const hasLargeText = useHasLargeText();
  const controls = <PurchaseControls productQuery={productQuery} paywall={paywall} />;

  return (
    <Screen>
      <Backdrop color={colors.accent} opacity={0.4} isVisible={!isCollapsed} />
      <NavigationBar
        title="Premium"
        trailing={
          <Button
            size="small"
            variant="secondary"
            label="Restore"
            maxFontSizeMultiplier={fontScaleLimits.compact}
            isDisabled={paywall.isBuying}
            isLoading={paywall.isRestoring}
            onPress={paywall.restore}
          />
        }
        isCollapsed={isCollapsed}
        leading={<IconButton icon={X} accessibilityLabel="Close" onPress={closeRoute} />}
      />
      <ScreenScrollView onScroll={onScroll} contentContainerStyle={styles.content}>
        <PremiumPitch />
        <PlanComparison />
        {hasLargeText && <View style={styles.fullWidth}>{controls}</View>}
        <SubscriptionTerms />
      </ScreenScrollView>
      {!hasLargeText && controls}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.screen },
  content: { justifyContent: 'center', gap: spacing.xl, paddingBottom: spacing.sm },
});
