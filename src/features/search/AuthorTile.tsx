import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Cover } from '@/components/cover/Cover';
import { getCoverPalette } from '@/components/cover/coverDesign';
import { Gradient } from '@/components/Gradient';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { createStyles } from '@/theme/createStyles';
import { opacities, radii, sizes, spacing } from '@/theme/tokens';

import type { AuthorSuggestion } from './suggestedAuthors';

const COVER_WIDTH = 60;
const TINT_OPACITY = 0.4;

interface AuthorTileProps extends AuthorSuggestion {
  onPress: () => void;
}

export function AuthorTile({ author, book, onPress }: AuthorTileProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Pressable
      role="button"
      aria-label={`Books by ${author}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        hasLargeText && styles.fullWidth,
        pressed && styles.pressed,
      ]}
    >
      <Gradient color={getCoverPalette(book).base} opacity={TINT_OPACITY} direction="up" />
      <View style={styles.cover}>
        <Cover book={book} width={COVER_WIDTH} hasShadow />
      </View>
      <Text variant="heading" numberOfLines={2}>
        {author}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    overflow: 'hidden',
    minHeight: 140,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: 86,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  fullWidth: { flexBasis: '100%' },
  pressed: { opacity: opacities.pressed },
  cover: { position: 'absolute', right: 14, bottom: -14, transform: [{ rotate: '10deg' }] },
}));
