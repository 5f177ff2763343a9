import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Cover } from '@/components/cover/Cover';
import { createIllustrationCover } from '@/components/cover/createIllustrationCover';
import { Gradient } from '@/components/Gradient';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

/** Short phones leave only a strip for the wall, so their covers are smaller. */
const COVER_WIDTH_TO_FRAME_HEIGHT = 0.14;

const COLUMNS = [
  [
    createIllustrationCover('Kindred', 'Octavia E. Butler', 'vermilion', 'doorway'),
    createIllustrationCover('Rebecca', 'Daphne du Maurier', 'oxblood', 'arches'),
    createIllustrationCover('Middlemarch', 'George Eliot', 'sage', 'sprig'),
    createIllustrationCover('Emma', 'Jane Austen', 'rose', 'flower'),
  ],
  [
    createIllustrationCover('Beloved', 'Toni Morrison', 'parchment', 'quadrants'),
    createIllustrationCover('Piranesi', 'Susanna Clarke', 'lagoon', 'waves'),
    createIllustrationCover('Dune', 'Frank Herbert', 'mustard', 'hills'),
    createIllustrationCover('Orlando', 'Virginia Woolf', 'lilac', 'overlap'),
  ],
  [
    createIllustrationCover('Station Eleven', 'Emily St. John Mandel', 'violet', 'orbits'),
    createIllustrationCover('Circe', 'Madeline Miller', 'blush', 'sunset'),
    createIllustrationCover('Pachinko', 'Min Jin Lee', 'midnight', 'mountains'),
    createIllustrationCover('Kim', 'Rudyard Kipling', 'apricot', 'sunburst'),
  ],
  [
    createIllustrationCover('Persuasion', 'Jane Austen', 'sky', 'sailboat'),
    createIllustrationCover('Jane Eyre', 'Charlotte Brontë', 'forest', 'petals'),
    createIllustrationCover('Dracula', 'Bram Stoker', 'plum', 'lancets'),
    createIllustrationCover('Solaris', 'Stanislaw Lem', 'cobalt', 'planet'),
  ],
];

/** Fills its parent, and fades into the background at the bottom. */
export const CoverWall = memo(function CoverWall(): ReactElement {
  const { colors } = useTheme();
  const coverWidth = Math.round(useSafeAreaFrame().height * COVER_WIDTH_TO_FRAME_HEIGHT);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
      <View style={styles.wall}>
        {COLUMNS.map((covers, index) => (
          <View key={index} style={[styles.column, index % 2 === 0 && styles.raisedColumn]}>
            {covers.map((cover) => (
              <Cover key={cover.book.id} {...cover} width={coverWidth} />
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
