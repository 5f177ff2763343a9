import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { opacities, sizes } from '@/theme/tokens';

import { Text } from './Text';

const RATINGS = [1, 2, 3, 4, 5];
const INLINE_STAR_SIZE = 12;

export function formatRatingLabel(rating: number): string {
  return rating === 1 ? '1 star' : `${rating} stars`;
}

// The bundled fonts have no star glyph.
function FilledStar({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return <Star size={size} color={colors.star} fill={colors.star} />;
}

export function StarRating({ rating }: { rating: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={formatRatingLabel(rating)} style={styles.stars}>
      {RATINGS.slice(0, rating).map((value) => (
        <FilledStar key={value} size={INLINE_STAR_SIZE} />
      ))}
    </View>
  );
}

/** A catalog average: one star and the number. */
export function AverageRating({
  rating,
  isProminent = false,
}: {
  rating: number;
  isProminent?: boolean;
}): ReactElement {
  const text = rating.toFixed(1);
  return (
    <View accessible role="img" aria-label={`Rated ${text} out of 5`} style={styles.average}>
      <FilledStar size={isProminent ? 15 : INLINE_STAR_SIZE} />
      <Text
        variant={isProminent ? 'button' : 'metadata'}
        color={isProminent ? 'text' : 'textSecondary'}
      >
        {text}
      </Text>
    </View>
  );
}

interface StarRatingInputProps {
  accessibilityLabel: string;
  rating: number | null;
  /** Receives `null` when the selected star is pressed again. */
  onChange: (rating: number | null) => void;
}

export function StarRatingInput({
  accessibilityLabel,
  rating,
  onChange,
}: StarRatingInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.input}>
      {RATINGS.map((value) => (
        <Pressable
          key={value}
          role="radio"
          aria-label={formatRatingLabel(value)}
          aria-checked={value === rating}
          onPress={() => onChange(value === rating ? null : value)}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          {value <= (rating ?? 0) ? (
            <FilledStar size={sizes.iconLarge} />
          ) : (
            <Star size={sizes.iconLarge} color={colors.textSecondary} strokeWidth={1.5} />
          )}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 1 },
  average: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  input: { flexDirection: 'row' },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  pressed: { opacity: opacities.pressed, transform: [{ scale: 0.9 }] },
});
