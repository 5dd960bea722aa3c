const SHARED_COLORS = {
  heroStart: '#10392f',
  heroEnd: '#1f6b63',
  onHero: '#ffffff',
  onHeroSecondary: '#d5e8e2',
  heroAccent: '#eaa07a',
  heroButton: '#f5f1e9',
  fieldBorder: '#8d877b',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  viewerBackground: '#000000',
  qrForeground: '#26282a',
  qrBackground: '#ffffff',
};

export const COLORS = {
  light: {
    ...SHARED_COLORS,
    page: '#f5f1e9',
    surface: '#ffffff',
    inset: '#e9e3d8',
    border: '#e6dfd2',
    text: '#26282a',
    secondary: '#5a5852',
    primary: '#1b4f46',
    primaryTint: '#e2ede8',
    onPrimary: '#ffffff',
    success: '#16654f',
    successTint: '#dff3ea',
    warning: '#8a4206',
    warningTint: '#fbeed5',
    danger: '#a03636',
    dangerTint: '#fae6e2',
    accent: '#96462a',
    accentTint: '#f6e5db',
    chart: '#2b8a86',
  },
  dark: {
    ...SHARED_COLORS,
    page: '#191714',
    surface: '#25221c',
    inset: '#121110',
    border: '#3a362e',
    text: '#f5f1e9',
    secondary: '#b5afa4',
    primary: '#66c2bb',
    primaryTint: '#1c3936',
    onPrimary: '#0d2522',
    success: '#6fcba5',
    successTint: '#16302a',
    warning: '#ffbb55',
    warningTint: '#3a2a08',
    danger: '#f2948a',
    dangerTint: '#3d1e1b',
    accent: '#eaa07a',
    accentTint: '#3a2418',
    chart: '#66c2bb',
  },
};

/** A tone is a foreground color name and the name of the background that it is legible on. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  neutral: { foreground: 'secondary', background: 'inset' },
};

export const FONTS = {
  serif: 'Domine_700Bold',
  regular: 'PublicSans_400Regular',
  semibold: 'PublicSans_600SemiBold',
  bold: 'PublicSans_700Bold',
};

// Domine has no ₦ or ₹ glyph and no tabular figures, so amounts are always in Public Sans.
const TABULAR = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.serif, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONTS.serif, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  amount: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21, ...TABULAR },
  amountLarge: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, ...TABULAR },
  amountHero: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 42, ...TABULAR },
  code: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: 2 },
};

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;

/** Body text can double; larger styles scale less, as the system's own do. */
export function getMaxFontScale(fontSize) {
  return Math.min(MAX_FONT_SCALE, Math.max(1, MAX_SCALED_FONT_SIZE / fontSize));
}

/** A TextInput that fills a row of a bordered field. The field's border shows the focus. */
export const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  padding: 0,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 };

export const RADII = { tile: 12, field: 14, button: 16, card: 20, sheet: 28, pill: 999 };

export const SIZES = { touchTarget: 44, button: 52, iconStroke: 1.75 };
