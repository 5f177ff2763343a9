import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Cover } from '@/components/cover/Cover';
import { ILLUSTRATION_BOOKS as BOOKS } from '@/components/cover/illustrationBooks';
import { Gradient } from '@/components/Gradient';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

/** Short phones leave only a strip for the wall, so their covers are smaller. */
const COVER_WIDTH_TO_FRAME_HEIGHT = 0.14;

const COLUMNS = [
  [BOOKS.norwegianWood, BOOKS.rebecca, BOOKS.persuasion, BOOKS.emma],
  [BOOKS.james, BOOKS.mobyDick, BOOKS.nightCircus, BOOKS.demonCopperhead],
  [BOOKS.colorPurple, BOOKS.hamnet, BOOKS.dutchHouse, BOOKS.dune],
  [BOOKS.madameBovary, BOOKS.circe, BOOKS.normalPeople, BOOKS.fifthSeason],
];

/** Fills its parent, and fades into the background at the bottom. */
export const CoverWall = memo(function CoverWall(): ReactElement {
  const { colors } = useTheme();
  const coverWidth = Math.round(useSafeAreaFrame().height * COVER_WIDTH_TO_FRAME_HEIGHT);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
      <View style={styles.wall}>
        {COLUMNS.map((books, index) => (
          <View key={index} style={[styles.column, index % 2 === 0 && styles.raisedColumn]}>
            {books.map((book) => (
              <Cover key={book.title} book={book} width={coverWidth} />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.fade}>
        <Gradient color={colors.background} direction="up" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { alignItems: 'center', overflow: 'hidden', pointerEvents: 'none' },
  wall: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: -24,
    transform: [{ rotate: '-12deg' }],
  },
  column: { gap: spacing.md },
  raisedColumn: { marginTop: -56 },
  // The extra point covers a seam of antialiasing at the clipped edge.
  fade: { position: 'absolute', right: 0, bottom: -1, left: 0, height: '48%' },
});
