import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Cover } from './Cover';
import type { CoverBook, CoverDesign } from './coverDesign';
import { createIllustrationCover } from './createIllustrationCover';

const COVER_WIDTH = 84;

const POSITIONS = ['front', 'left', 'right'] as const;

const ILLUSTRATION_COVERS: readonly { book: CoverBook; design?: CoverDesign }[] = [
  createIllustrationCover('Moby Dick', 'Herman Melville', 'lagoon', 'waves'),
  createIllustrationCover('Emma', 'Jane Austen', 'blush', 'quadrants'),
  createIllustrationCover('Kim', 'Rudyard Kipling', 'mustard', 'sunburst'),
];

/** Shows the first three `books`, the first one in front, or an illustration if there are none. */
export function FannedCovers({ books = [] }: { books?: readonly CoverBook[] }): ReactElement {
  const covers = books.length > 0 ? books.map((book) => ({ book })) : ILLUSTRATION_COVERS;
  return (
    <View style={[styles.fan, covers.length === 2 && styles.pair]}>
      {POSITIONS.map((position, index) => {
        const cover = covers[index];
        return (
          cover && (
            <View key={position} style={styles[position]}>
              <Cover {...cover} width={COVER_WIDTH} hasShadow />
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center', width: 240, height: 148 },
  pair: { transform: [{ translateX: 36 }] },
  left: { position: 'absolute', top: 12, left: 12, transform: [{ rotate: '-11deg' }] },
  right: { position: 'absolute', top: 12, right: 12, transform: [{ rotate: '11deg' }] },
  front: { position: 'absolute', top: 0, zIndex: 1 },
});
