import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Cover } from './Cover';
import type { CoverBook } from './coverDesign';
import { ILLUSTRATION_BOOKS as BOOKS } from './illustrationBooks';

const COVER_WIDTH = 84;

const POSITIONS = ['front', 'left', 'right'] as const;

const DEFAULT_BOOKS = [BOOKS.mobyDick, BOOKS.hamnet, BOOKS.nightCircus];

/** Shows the first three `books`, the first one in front, or an illustration if there are none. */
export function FannedCovers({ books = [] }: { books?: readonly CoverBook[] }): ReactElement {
  const shownBooks = books.length > 0 ? books : DEFAULT_BOOKS;
  return (
    <View style={[styles.fan, shownBooks.length === 2 && styles.pair]}>
      {POSITIONS.map((position, index) => {
        const book = shownBooks[index];
        return (
          book && (
            <View key={position} style={styles[position]}>
              <Cover book={book} width={COVER_WIDTH} hasShadow />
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
