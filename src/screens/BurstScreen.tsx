import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useProfile } from '@/auth/sessionStore';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { trackEvent } from '@/features/analytics/analytics';
import { BurstBackdrop } from '@/features/burst/BurstBackdrop';
import { BurstDeck } from '@/features/burst/BurstDeck';
import { BurstOutcome } from '@/features/burst/BurstOutcome';
import { BurstProgress } from '@/features/burst/BurstProgress';
import { useBurst } from '@/features/burst/useBurst';
import type { RootScreenProps } from '@/navigation/types';
import { useCloseRoute } from '@/navigation/useCloseRoute';
import { spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

export function BurstScreen({ navigation, route }: RootScreenProps<'Burst'>): ReactElement {
  const closeRoute = useCloseRoute();
  const profile = useProfile();
  const burst = useBurst(route.params?.category ?? profile?.default_category ?? 'fiction');
  const { status, cards, results, category, canFinish } = burst;

  function finishBurst(): void {
    trackEvent('burst_finished');
    navigation.popTo('Tabs', { screen: 'Tonight', params: { category } });
  }

  return (
    <Screen>
      <BurstBackdrop cards={cards} results={results} />
      <NavigationBar
        title="Book Burst"
        leading={
          <IconButton
            icon={Undo2}
            accessibilityLabel="Undo last card"
            isDisabled={results.length === 0}
            onPress={burst.undoLastAction}
          />
        }
        trailing={
          <Button
            size="small"
            variant={canFinish ? 'primary' : 'secondary'}
            label={canFinish ? 'Finish' : 'Close'}
            onPress={canFinish ? finishBurst : closeRoute}
            maxFontSizeMultiplier={fontScaleLimits.compact}
            style={styles.exit}
          />
        }
      />
      <BurstProgress results={results} category={category} onCategoryChange={burst.setCategory} />
      {status === 'active' || status === 'loading' ? (
        <BurstDeck burst={burst} />
      ) : (
        <ScreenScrollView>
          <BurstOutcome burst={burst} onFinish={finishBurst} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ exit: { minWidth: 68, paddingHorizontal: spacing.md } });
