import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { fonts } from '@/theme/typography';

import { hasCenteredText, type CoverBook, type CoverDesign } from './coverDesign';
import {
  AUTHOR_GAP,
  layOutCover,
  TEXT_LEFT,
  TEXT_TOP,
  TEXT_WIDTH,
  type CoverTextBlock,
} from './coverLayout';
import { CANVAS_WIDTH } from './patterns/shapes';

interface CoverTextProps {
  book: CoverBook;
  design: CoverDesign;
  width: number;
}

export function CoverText({ book, design, width }: CoverTextProps): ReactElement {
  const { title, author } = layOutCover(book, width);
  const scale = width / CANVAS_WIDTH;
  const isCentered = hasCenteredText(design);

  function getTextStyle({ font, fontSize, lineHeight, tracking }: CoverTextBlock): TextStyle {
    return {
      color: design.palette.text,
      fontFamily: fonts[font],
      fontSize: fontSize * scale,
      lineHeight: fontSize * lineHeight * scale,
      letterSpacing: fontSize * tracking * scale,
      textAlign: isCentered ? 'center' : 'left',
    };
  }

  // The lines are already broken. A box of twice their width keeps the platform from wrapping again.
  const frame = {
    top: TEXT_TOP * scale,
    left: (isCentered ? TEXT_LEFT - TEXT_WIDTH / 2 : TEXT_LEFT) * scale,
    width: 2 * TEXT_WIDTH * scale,
    gap: AUTHOR_GAP * scale,
  };

  return (
    <View style={[styles.frame, frame]}>
      {[title, author].map(
        (block, index) =>
          block && (
            <Text key={index} allowFontScaling={false} style={[styles.text, getTextStyle(block)]}>
              {block.lines.join('\n')}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  text: { includeFontPadding: false, writingDirection: 'ltr' },
});
