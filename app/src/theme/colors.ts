const light = {
  page: '#F2F2F6',
  group: '#FFFFFF',
  /** Tab bar, sidebar and modal header. */
  bar: '#FAFAFC',
  /** Search fields and grey buttons. */
  fill: '#E6E6EB',
  pressed: '#E6E6EB',
  hovered: '#F7F7FA',
  separator: '#C7C7C9',
  veil: 'rgba(0, 0, 0, 0.4)',
  text: '#000000',
  secondary: '#6C6C70',
  /** Secondary text on `fill`, where the usual grey is too pale. */
  onFill: '#616165',
  onTint: '#FFFFFF',
  tint: '#1F63E0',
  tintOnFill: '#1A58CC',
  danger: '#C9281C',
  success: '#1E7B34',
  warning: '#9A5B00',
  tintSoft: '#E9F0FE',
  dangerSoft: '#FDE8E6',
  successSoft: '#DFF6E4',
  warningSoft: '#FFF1D6',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#000000',
  group: '#1C1C1E',
  bar: '#121214',
  fill: '#2C2C2E',
  pressed: '#323235',
  hovered: '#242426',
  separator: '#3E3E40',
  veil: 'rgba(0, 0, 0, 0.65)',
  text: '#FFFFFF',
  secondary: '#98989F',
  onFill: '#A4A4AB',
  onTint: '#000000',
  tint: '#5A9BFF',
  tintOnFill: '#6AA5FF',
  danger: '#FF6A61',
  success: '#32D74B',
  warning: '#FF9F0A',
  tintSoft: '#12233F',
  dangerSoft: '#3A1512',
  successSoft: '#0F2D16',
  warningSoft: '#33230A',
};

export const palettes = { light, dark };

/** What a colour means. Each has a text colour and a soft ground. */
export type Tone = 'tint' | 'success' | 'warning' | 'danger';

/** The grounds of icon squares, the same in light and dark. */
export const squareColors = {
  blue: '#3478F6',
  green: '#34C759',
  orange: '#FF9500',
  purple: '#5856D6',
  teal: '#59ADC4',
  grey: '#8E8E93',
  red: '#E5483D',
};
export type SquareColor = keyof typeof squareColors;

/** Drawn over squares, photos and the camera, whatever the theme. */
export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
