// Colours that are the same in both schemes.
const FIXED_COLORS = {
  brand: '#0B3B3A',
  'brand-accent': '#5EEAD4',
  'brand-muted': '#A7DDD5',
  emergency: '#C81E1E',
  'emergency-dark': '#7F1D1D',
  white: '#FFFFFF',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F4F6F8',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  /** The edge of a control, at 3:1 against the surface. */
  outline: '#8492A6',
  foreground: '#0F172A',
  muted: '#526075',
  'muted-tint': '#EDF0F4',
  primary: '#0F766E',
  'on-primary': '#FFFFFF',
  'primary-tint': '#DDF3F0',
  error: '#C81E1E',
  'error-tint': '#FDE8E8',
  warning: '#92400E',
  'warning-tint': '#FEF3C7',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorToken, string>;

const DARK_COLORS: Palette = {
  ...FIXED_COLORS,
  background: '#0B1220',
  surface: '#151E2E',
  border: '#263248',
  outline: '#5E6E88',
  foreground: '#F1F5F9',
  muted: '#9AA8BC',
  'muted-tint': '#212C40',
  primary: '#2DD4BF',
  'on-primary': '#04201D',
  'primary-tint': '#10332F',
  error: '#F87171',
  'error-tint': '#3B1518',
  warning: '#FBBF24',
  'warning-tint': '#36280B',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** One family per weight, because Android does not select a weight within a loaded font. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** A foreground token that has a `-tint` background. */
export type Tone = 'primary' | 'error' | 'warning' | 'muted';
