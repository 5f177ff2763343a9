import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { opacities, radii, sizes, spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

import { Text } from './Text';
import { useSelectionAppearance } from './useSelectionAppearance';

const INSET = 3;
const NARROW_WINDOW_WIDTH = 360;

export interface Segment<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const selection = useSelectionAppearance();
  const isDense = useWindowDimensions().width < NARROW_WINDOW_WIDTH && segments.length > 2;

  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.value}
            role="tab"
            aria-label={segment.label}
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={({ pressed }) => [
              styles.target,
              segments.length === 2 && styles.equalWidth,
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.segment, isSelected && selection.style]}>
              {isSelected && selection.hasCheckMark && (
                <Check size={sizes.iconSmall} color={colors[selection.color]} />
              )}
              <Text
                variant="smallMedium"
                color={isSelected ? selection.color : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={fontScaleLimits.compact}
                style={[styles.label, !isDense && styles.regularLabel]}
              >
                {segment.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.field + INSET,
    backgroundColor: colors.card,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: INSET },
  equalWidth: { flexBasis: 0 },
  pressed: { opacity: opacities.pressed },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    borderRadius: radii.field - sizes.border,
  },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 14 },
}));
