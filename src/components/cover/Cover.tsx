import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COVER_FINISH_COLORS } from '@/theme/coverPalettes';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/tokens';

import { CoverArtwork } from './CoverArtwork';
import { getCoverDesign, getCoverSeed, type CoverBook } from './coverDesign';
import { CoverImage } from './CoverImage';
import { CoverText } from './CoverText';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './patterns/shapes';

export const COVER_HEIGHT_RATIO = CANVAS_HEIGHT / CANVAS_WIDTH;

interface CoverProps {
  book: CoverBook;
  width: number;
  hasShadow?: boolean;
}

/** Hidden from screen readers: the enclosing row or card names the book. */
export const Cover = memo(function Cover({
  book,
  width,
  hasShadow = false,
}: CoverProps): ReactElement {
  const styles = useStyles();
  const design = getCoverDesign(book);
  const size = { width, height: width * COVER_HEIGHT_RATIO };
  return (
    <View aria-hidden style={[styles.cover, size, hasShadow && styles.shadow]}>
      <View style={[styles.face, { backgroundColor: design.palette.background }]}>
        <CoverArtwork design={design} seed={getCoverSeed(book)} />
        <CoverText book={book} design={design} width={width} />
        {book.cover_url ? <CoverImage key={book.cover_url} url={book.cover_url} /> : null}
        <View style={[StyleSheet.absoluteFill, styles.edge]} />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  cover: { borderRadius: radii.cover, pointerEvents: 'none', userSelect: 'none' },
  shadow: { boxShadow: `0 12px 28px ${colors.shadow}` },
  face: { flex: 1, overflow: 'hidden', borderRadius: radii.cover },
  edge: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: COVER_FINISH_COLORS.edge,
    borderRadius: radii.cover,
  },
}));
