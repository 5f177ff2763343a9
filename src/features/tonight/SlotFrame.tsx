import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Slot } from '@/api/generated/schema';
import { Card } from '@/components/Card';
import { Gradient } from '@/components/Gradient';
import { SLOT_COLORS } from '@/theme/colors';

import { useCardLayout } from './useCardLayout';

interface SlotFrameProps {
  slot: Slot;
  accessibilityLabel: string;
  children: ReactNode;
}

export function SlotFrame({ slot, accessibilityLabel, children }: SlotFrameProps): ReactElement {
  const { contentHeight } = useCardLayout();
  return (
    <Card role="group" aria-label={accessibilityLabel}>
      <View style={styles.glow}>
        <Gradient color={SLOT_COLORS[slot]} opacity={0.16} direction="right" />
      </View>
      <View style={[styles.content, { minHeight: contentHeight }]}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, bottom: 0, left: 0, width: '70%' },
  content: { justifyContent: 'center', margin: 10 },
});
