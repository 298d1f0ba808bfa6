export const lightColors = {
  background: '#F7F8FA',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEEF2',
  border: '#DADDE4',
  inputBorder: '#858B99',
  text: '#12151C',
  textSecondary: '#535A68',
  accent: '#2457D6',
  accentTint: '#E7EDFC',
  onAccent: '#FFFFFF',
  success: '#13703A',
  successTint: '#E2F4E8',
  warning: '#875200',
  warningTint: '#FDF1D8',
  danger: '#B8231C',
  dangerTint: '#FCE9E7',
  inverseSurface: '#23272F',
  onInverseSurface: '#FFFFFF',
  inverseAccent: '#A9C1FF',
  scrim: 'rgba(10, 12, 18, 0.5)',
};

export type ColorRole = keyof typeof lightColors;
export type Palette = Record<ColorRole, string>;

export const darkColors: Palette = {
  background: '#16181D',
  surface: '#22252C',
  surfaceMuted: '#30343D',
  border: '#3A3F4A',
  inputBorder: '#7B8291',
  text: '#F3F4F7',
  textSecondary: '#AAB0BD',
  accent: '#8DAEFF',
  accentTint: '#243152',
  onAccent: '#0C1A3D',
  success: '#68D391',
  successTint: '#1B3526',
  warning: '#F2BD5B',
  warningTint: '#3B2F16',
  danger: '#FF968D',
  dangerTint: '#432422',
  inverseSurface: '#E9EBF0',
  onInverseSurface: '#12151C',
  inverseAccent: '#1D49B8',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** For anything drawn on a page, which is white in both themes. */
export const pageColors = {
  paper: '#FFFFFF',
  handle: lightColors.accent,
  mask: 'rgba(10, 12, 18, 0.55)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { small: 8, control: 12, card: 16, sheet: 20, pill: 999 };

export const controlHeight = { minimum: 44, button: 48, row: 52 };

export const typography = {
  caption: { fontSize: 13, fontWeight: '400' },
  captionStrong: { fontSize: 13, fontWeight: '600' },
  body: { fontSize: 15, fontWeight: '400' },
  label: { fontSize: 15, fontWeight: '600' },
  heading: { fontSize: 17, fontWeight: '600' },
  title: { fontSize: 20, fontWeight: '700' },
  headline: { fontSize: 24, fontWeight: '700' },
  display: { fontSize: 30, fontWeight: '700' },
} as const;

export type TextVariant = keyof typeof typography;

/** A status colour that has a matching tint for its background. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger';
