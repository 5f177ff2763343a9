import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { COVER_FINISH_COLORS } from '@/theme/coverPalettes';

import type { CoverDesign } from './coverDesign';
import { COVER_PATTERNS } from './patterns/coverPatterns';
import { CANVAS_HEIGHT, CANVAS_WIDTH, drawRectangle } from './patterns/shapes';
import { createRandom } from './random';

const VIEW_BOX = `0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`;
const SPINE_SHADOW_PATH = drawRectangle([0, 0], 3.4, CANVAS_HEIGHT);
const SPINE_HIGHLIGHT_PATH = drawRectangle([3.4, 0], 0.9, CANVAS_HEIGHT);

interface CoverArtworkProps {
  design: CoverDesign;
  /** Selects the variation of the pattern. */
  seed: string;
}

export function CoverArtwork({ design, seed }: CoverArtworkProps): ReactElement {
  const layers = COVER_PATTERNS[design.pattern](createRandom(seed));
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="none">
      {layers.map(({ color, path, strokeWidth }, index) => (
        <Path
          key={index}
          d={path}
          fill={strokeWidth ? 'none' : design.palette[color]}
          stroke={strokeWidth ? design.palette[color] : 'none'}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      ))}
      <Path d={SPINE_SHADOW_PATH} fill={COVER_FINISH_COLORS.spineShadow} />
      <Path d={SPINE_HIGHLIGHT_PATH} fill={COVER_FINISH_COLORS.spineHighlight} />
    </Svg>
  );
}
