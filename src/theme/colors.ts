export type ColorScheme = 'dark' | 'light';

const SHARED_COLORS = {
  accent: '#8852E0',
  accentPressed: '#7641CE',
  onAccent: '#FFFFFF',
  danger: '#C62F35',
  dangerPressed: '#AD262C',
  success: '#5DC47E',
  warning: '#F2B036',
  error: '#F45152',
  /** Text on the slot and status fills. */
  onFill: '#11161F',
  transparent: 'transparent',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#09090B',
  card: '#0E0E11',
  /** Controls and toasts, one step above `card`. */
  raised: '#151519',
  pressed: '#202025',
  field: '#0C0C0E',
  track: '#1A1A1E',
  border: '#27272B',
  borderStrong: '#6B6B75',
  text: '#F2F2F2',
  textSecondary: '#A1A1AA',
  accentText: '#BC88F4',
  accentTint: '#1F1630',
  successText: '#5DC47E',
  successTint: '#112016',
  warningText: '#F2B036',
  warningTint: '#261D0D',
  errorText: '#F76B6C',
  errorTint: '#291214',
  star: '#F9AD26',
  chartPrimary: '#BC88F4',
  chartSecondary: '#36CAF1',
  shadow: '#000000A6',
};

export type Colors = typeof DARK_COLORS;

const LIGHT_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#F6F6F9',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  pressed: '#E9E9EE',
  field: '#F0F0F4',
  track: '#EBEBEF',
  border: '#D9D9DD',
  borderStrong: '#85858F',
  text: '#121216',
  textSecondary: '#4D4D56',
  accentText: '#6D36C9',
  accentTint: '#EEE6FC',
  successText: '#176B37',
  successTint: '#E1F4E7',
  warningText: '#7F5200',
  warningTint: '#FDF0D3',
  errorText: '#B9232A',
  errorTint: '#FDE7E7',
  star: '#B87700',
  chartPrimary: '#8852E0',
  chartSecondary: '#0B93B8',
  shadow: '#12121640',
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

export const SLOT_COLORS = { taste: '#BC88F4', popular: '#36CAF1', acclaimed: '#F9AD26' };

export type Slot = keyof typeof SLOT_COLORS;
