import type { Colors } from '@/theme/colors';
import { blendColors, getContrastRatio } from '@/theme/contrast';

const MIN_TEXT_CONTRAST = 4.5;
const OPACITY_STEPS = [0.6, 0.55, 0.5, 0.45, 0.4, 0.35, 0.3, 0.25, 0.2, 0.15, 0.1];

/** The highest opacity of `tint` over the background at which the text on it stays readable. */
export function getBackdropOpacity(tint: string, colors: Colors): number {
  const isReadable = (opacity: number): boolean => {
    const backdrop = blendColors(tint, colors.background, opacity);
    return [colors.textSecondary, colors.accentText].every(
      (textColor) => getContrastRatio(textColor, backdrop) >= MIN_TEXT_CONTRAST,
    );
  };
  return OPACITY_STEPS.find(isReadable) ?? 0;
}
