import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COVER_PALETTES } from '@/theme/coverPalettes';

import { Cover } from './Cover';
import type { CoverBook, CoverDesign } from './coverDesign';

const COVER_WIDTH = 84;

const ILLUSTRATION_COVERS: readonly {
  position: 'left' | 'right' | 'front';
  book: CoverBook;
  design: CoverDesign;
}[] = [
  {
    position: 'left',
    book: createBook('Emma', 'Jane Austen'),
    design: { palette: COVER_PALETTES.blush, pattern: 'quadrants' },
  },
  {
    position: 'right',
    book: createBook('Kim', 'Rudyard Kipling'),
    design: { palette: COVER_PALETTES.mustard, pattern: 'sunburst' },
  },
  {
    position: 'front',
    book: createBook('Moby Dick', 'Herman Melville'),
    design: { palette: COVER_PALETTES.lagoon, pattern: 'waves' },
  },
];

function createBook(title: string, author: string): CoverBook {
  return { id: title, title, authors: [author], categories: [], is_fiction: true };
}

export function FannedCovers(): ReactElement {
  return (
    <View style={styles.fan}>
      {ILLUSTRATION_COVERS.map(({ position, book, design }) => (
        <View key={position} style={styles[position]}>
          <Cover book={book} design={design} width={COVER_WIDTH} hasShadow />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center', width: 240, height: 148 },
  left: { position: 'absolute', top: 12, left: 12, transform: [{ rotate: '-11deg' }] },
  right: { position: 'absolute', top: 12, right: 12, transform: [{ rotate: '11deg' }] },
  front: { position: 'absolute', top: 0 },
});
