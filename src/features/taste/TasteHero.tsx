import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BookSummary } from '@/api/generated/schema';
import { Card } from '@/components/Card';
import { getCoverPalette } from '@/components/cover/coverDesign';
import { FannedCovers } from '@/components/cover/FannedCovers';
import { Gradient } from '@/components/Gradient';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

/** With covers and a one-line title. */
export const TASTE_HERO_HEIGHT = 266;

const TINT_OPACITIES = { dark: 0.4, light: 0.26 };

interface TasteHeroProps {
  label: string;
  title: string;
  /** Best liked first. */
  books: BookSummary[];
}

export function TasteHero({ label, title, books }: TasteHeroProps): ReactElement {
  const { scheme } = useTheme();
  const [frontBook] = books;
  return (
    <Card style={styles.card}>
      {frontBook && (
        <>
          <Gradient color={getCoverPalette(frontBook).base} opacity={TINT_OPACITIES[scheme]} />
          <FannedCovers books={books} />
        </>
      )}
      <View accessible style={styles.text}>
        <Text variant="label" color="textSecondary" align="center">
          {label}
        </Text>
        {/* Any larger, and a long word would break on a narrow phone. */}
        <Text variant="largeTitle" align="center" maxFontSizeMultiplier={1}>
          {title}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.section,
    paddingHorizontal: spacing.lg,
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
