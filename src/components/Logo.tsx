import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { SLOT_COLORS } from '@/theme/colors';

/** The same geometry as assets/logo.svg, the source of the app icon and splash screen. */
export function Logo({ size = 32 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M6 5h6a3 3 0 0 1 3 3v32a3 3 0 0 1-3 3h-6a3 3 0 0 1-3-3v-32a3 3 0 0 1 3-3z"
        fill={SLOT_COLORS.taste}
      />
      <Path
        d="M20.5 13h5a3 3 0 0 1 3 3v24a3 3 0 0 1-3 3h-5a3 3 0 0 1-3-3v-24a3 3 0 0 1 3-3z"
        fill={SLOT_COLORS.popular}
      />
      <Path
        d="M38 8.5h5a3 3 0 0 1 3 3v28a3 3 0 0 1-3 3h-5a3 3 0 0 1-3-3v-28a3 3 0 0 1 3-3z"
        fill={SLOT_COLORS.acclaimed}
        transform="rotate(-8 40.5 42.5)"
      />
    </Svg>
  );
}
