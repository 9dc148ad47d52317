const light = {
  page: '#F5F6FA',
  card: '#FFFFFF',
  inset: '#EEF0F6',
  text: '#0F172A',
  muted: '#5B6A80',
  border: '#E6E8EF',
  /** The edge of a field, which must show on a card as well as on the page. */
  outline: '#C9CFDB',
  accent: '#047857',
  accentEnd: '#0369A1',
  /** Text on the accent, on its gradient and on danger. */
  onAccent: '#FFFFFF',
  success: '#166534',
  warning: '#92400E',
  danger: '#B91C1C',
  info: '#1D4ED8',
  /** Toasts and the photo viewer are dark in both modes. */
  ink: '#0F172A',
  onInk: '#F8FAFC',
  /** For what a camera must read, whatever the mode. */
  black: '#000000',
  white: '#FFFFFF',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
export type Tone = 'muted' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

const dark: Colors = {
  ...light,
  page: '#0B0F17',
  card: '#151B26',
  inset: '#1E2635',
  text: '#E7EBF2',
  muted: '#8B95A7',
  border: '#263042',
  outline: '#38445A',
  accent: '#34D399',
  accentEnd: '#38BDF8',
  onAccent: '#04201A',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#F87171',
  info: '#60A5FA',
  ink: '#2A3447',
};

export const palettes = {light, dark};

/** A #RRGGBB colour at that opacity, from 0 to 1. */
export const faded = (color: string, opacity: number) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
