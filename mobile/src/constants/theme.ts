import type { TextStyle } from 'react-native';

const lightColors = {
  page: '#F4F6F9',
  card: '#FFFFFF',
  border: '#E3E8EF',
  fieldBorder: '#848E9C',
  muted: '#E9EDF2',
  track: '#EFF2F6',
  thumb: '#FFFFFF',
  text: '#0B1623',
  textSecondary: '#59626F',
  selected: '#59626F',
  onSelected: '#FFFFFF',
  brand: '#0A6FB3',
  onBrand: '#FFFFFF',
  brandTint: '#E2F0FA',
  go: '#15803D',
  onGo: '#FFFFFF',
  marginal: '#F7BE38',
  onMarginal: '#2B1D00',
  no: '#FCE9E9',
  onNo: '#B42323',
  banner: '#FFF4D6',
  onBanner: '#7A4B00',
  star: '#E8A200',
  sea: '#CFE8F7',
  shallows: '#DFF0FA',
  land: '#EFE6D2',
  shoreline: '#C2B28C',
  windArrow: 'rgba(11, 22, 35, 0.3)',
  swellLine: 'rgba(10, 111, 179, 0.35)',
  seriesTeal: '#0B8F7E',
  seriesViolet: '#7C3AED',
  seriesOrange: '#D9660A',
  wordmarkTop: '#1590D6',
  wordmarkBottom: '#0A3556',
  backdrop: 'rgba(11, 22, 35, 0.55)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  page: '#0A121C',
  card: '#131E2B',
  border: '#233142',
  fieldBorder: '#62748A',
  muted: '#213042',
  track: '#1A2736',
  thumb: '#465A73',
  text: '#F1F5F9',
  textSecondary: '#A3B0C0',
  selected: '#A3B0C0',
  onSelected: '#0B1623',
  brand: '#5DB9F2',
  onBrand: '#06263D',
  brandTint: '#14324A',
  go: '#43CF7C',
  onGo: '#06240F',
  marginal: '#F7BE38',
  onMarginal: '#2B1D00',
  no: '#3A1D22',
  onNo: '#FF9B9B',
  banner: '#3A2F12',
  onBanner: '#FFD98A',
  star: '#F7B01E',
  sea: '#164062',
  shallows: '#23527A',
  land: '#3A3629',
  shoreline: '#7A7052',
  windArrow: 'rgba(241, 245, 249, 0.35)',
  swellLine: 'rgba(93, 185, 242, 0.5)',
  seriesTeal: '#3DD6B5',
  seriesViolet: '#C0A2FF',
  seriesOrange: '#FFA44D',
  wordmarkTop: '#7CC8F7',
  wordmarkBottom: '#2F97DE',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const COLOR_SCHEMES = { light: lightColors, dark: darkColors };

/** Colours that are the same in both schemes. */
export const HERO_GRADIENT = ['#0A3556', '#0A6FB3'] as const;
export const HERO_COAST_COLORS = {
  sea: '#0A5C96',
  shallows: '#1B6FAB',
  land: '#2A88C8',
  shoreline: '#7CC8F7',
  windArrow: 'rgba(255, 255, 255, 0.35)',
  swellLine: 'rgba(255, 255, 255, 0.3)',
};
export const ON_HERO_COLOR = '#FFFFFF';
export const SWELL_COLOR = '#A9D6F5';
/** Text on the wind scale and on SWELL_COLOR. */
export const ON_WIND_COLOR = '#0B1623';

export const WIND_SCALE = {
  speedsKt: [0, 6, 10, 14, 18, 22, 27, 33, 40, 50],
  colors: [
    '#EAF1F8',
    '#CBE8F8',
    '#93DFE3',
    '#84DE96',
    '#CDE85F',
    '#FFD751',
    '#FFA44D',
    '#FF7A70',
    '#EC86DC',
    '#BBA3FF',
  ],
};

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 4, md: 8, lg: 12, xl: 20, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const SHADOWS = {
  card: '0 1px 4px rgba(11, 22, 35, 0.05)',
  floating: '0 4px 12px rgba(11, 22, 35, 0.25)',
};

/** Each font file carries its weight and slant, so no style sets `fontWeight`. */
export const FONTS = {
  display: 'BarlowCondensed_700Bold_Italic',
  regular: 'WorkSans_400Regular',
  medium: 'WorkSans_500Medium',
  mediumItalic: 'WorkSans_500Medium_Italic',
  semibold: 'WorkSans_600SemiBold',
} as const;

/** The last italic capital overhangs by up to 0.06 em, which iOS clips unless there is padding. */
const uppercaseDisplay = {
  fontFamily: FONTS.display,
  textTransform: 'uppercase',
  paddingRight: SPACING.xxs,
} as const;

export const TEXT_VARIANTS = {
  headline: { ...uppercaseDisplay, fontSize: 28, lineHeight: 34 },
  title: { ...uppercaseDisplay, fontSize: 22, lineHeight: 27 },
  subtitle: { ...uppercaseDisplay, fontSize: 18, lineHeight: 22 },
  overline: { ...uppercaseDisplay, fontSize: 16, lineHeight: 20, letterSpacing: 0.8 },
  valueHero: { fontFamily: FONTS.display, fontSize: 44, lineHeight: 52 },
  valueLarge: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 34 },
  value: { fontFamily: FONTS.display, fontSize: 18, lineHeight: 22 },
  /** A compass point beside a value. In the display font, French "O" (west) reads as zero. */
  direction: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 22 },
  prose: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  rowTitle: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
  unit: { fontFamily: FONTS.mediumItalic, fontSize: 12, lineHeight: 16 },
  action: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Largest system text scale in dense parts (tiles, tables, bars). Other text scales to 2. */
export const DENSE_FONT_SCALE_LIMIT = 1.3;
