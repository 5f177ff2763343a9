import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const VECTORS = {
  down: { x1: 0, y1: 0, x2: 0, y2: 1 },
  up: { x1: 0, y1: 1, x2: 0, y2: 0 },
  right: { x1: 0, y1: 0, x2: 1, y2: 0 },
};

// A smoothstep curve. A linear fade shows a visible edge where it ends.
const STOPS = [0, 0.2, 0.4, 0.6, 0.8, 1].map((offset) => ({
  offset,
  strength: 1 - offset * offset * (3 - 2 * offset),
}));

interface GradientProps {
  color: string;
  /** Opacity at the starting edge. */
  opacity?: number;
  direction?: keyof typeof VECTORS;
}

/** Fills its parent with `color`, fading to transparent in `direction`. */
export function Gradient({ color, opacity = 1, direction = 'down' }: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.gradient]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} {...VECTORS[direction]}>
            {STOPS.map(({ offset, strength }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity * strength}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ gradient: { pointerEvents: 'none' } });
