import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Cover, COVER_HEIGHT_RATIO } from '@/components/cover/Cover';
import { ILLUSTRATION_BOOKS as BOOKS } from '@/components/cover/illustrationBooks';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

const ARC_BOOKS = [BOOKS.nightCircus, BOOKS.mobyDick, BOOKS.hamnet, BOOKS.rebecca, BOOKS.james];
const CENTER_INDEX = 2;
const COVER_WIDTH_TO_FRAME_HEIGHT = 0.125;

/** Places a cover on an arc, `offset` positions from the center. */
function getArcStyle(offset: number, coverWidth: number): ViewStyle {
  return {
    zIndex: CENTER_INDEX - Math.abs(offset),
    transform: [
      { translateX: offset * coverWidth * 0.86 },
      { translateY: offset * offset * coverWidth * 0.07 },
      { rotate: `${offset * 9}deg` },
    ],
  };
}

export function PremiumPitch(): ReactElement {
  const coverWidth = Math.round(useSafeAreaFrame().height * COVER_WIDTH_TO_FRAME_HEIGHT);
  return (
    <View style={styles.pitch}>
      <View style={[styles.arc, { height: coverWidth * (COVER_HEIGHT_RATIO + 0.45) }]}>
        {ARC_BOOKS.map((book, index) => (
          <View
            key={book.title}
            style={[styles.cover, getArcStyle(index - CENTER_INDEX, coverWidth)]}
          >
            <Cover book={book} width={coverWidth} hasShadow />
          </View>
        ))}
      </View>
      <Text role="heading" variant="largeTitle" align="center">
        Unlimited picks.
      </Text>
      <Text color="textSecondary" align="center">
        Ask for a new set whenever you like, until one book feels just right.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: spacing.sm },
  arc: { alignItems: 'center' },
  cover: { position: 'absolute' },
});
