import { useRecyclingState } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

import { Text } from './Text';

interface SwipeToRemoveProps {
  /** A recycled list cell keeps its state, so the row closes when `itemId` changes. */
  itemId: string;
  accessibilityLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

export function SwipeToRemove({
  itemId,
  accessibilityLabel,
  onRemove,
  children,
}: SwipeToRemoveProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useRecyclingState(false, [itemId]);

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [itemId]);

  function renderRemoveButton(): ReactElement {
    return (
      <View aria-hidden={!isOpen}>
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={accessibilityLabel}
          onPress={() => {
            swipeableRef.current?.close();
            onRemove();
          }}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Trash size={sizes.icon} color={colors.onAccent} />
          <Text
            variant="smallMedium"
            color="onAccent"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            Remove
          </Text>
        </Pressable>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderRemoveButton}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: 88,
    backgroundColor: colors.danger,
  },
  pressed: { backgroundColor: colors.dangerPressed },
}));
