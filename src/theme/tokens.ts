export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
  screen: 20,
  section: 24,
} as const;

export const radii = { cover: 8, field: 12, button: 16, card: 20, pill: 999 } as const;

export const sizes = {
  border: 1,
  touchTarget: 44,
  /** Excludes the bottom safe-area inset. */
  tabBar: 56,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

/** Milliseconds. */
export const durations = { fast: 160, normal: 240 } as const;
