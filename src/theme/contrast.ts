const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getChannel(hexColor: string, index: number): number {
  return parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16);
}

function getLuminance(hexColor: string): number {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = getChannel(hexColor, index) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

/** The WCAG contrast ratio of two #RRGGBB colours. */
export function getContrastRatio(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** The #RRGGBB colour of `overlay` drawn at `opacity` over `background`. */
export function blendColors(overlay: string, background: string, opacity: number): string {
  const channels = [0, 1, 2].map((index) =>
    Math.round(
      getChannel(overlay, index) * opacity + getChannel(background, index) * (1 - opacity),
    ),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
