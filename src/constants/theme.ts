import Ionicons from '@expo/vector-icons/Ionicons';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#FFFDF9',
  surface: '#FFF4E3',
  card: '#FFFFFF',
  border: '#F0E3CF',
  text: '#2E2418',
  textSecondary: '#726455',
  primary: '#FFB443',
  onPrimary: '#2E2418',
  textAccent: '#9A5400',
  primaryTint: '#FFEBC8',
  success: '#12763F',
  successTint: '#E2F5E8',
  nap: '#5A5C9E',
  napTint: '#ECECF9',
  danger: '#C62F2A',
  dangerTint: '#FDE9E7',
  /** Labels on a fill of `text`, `textAccent`, `success`, `nap` or `danger`. */
  textInverse: '#FFFFFF',
  backdrop: '#00000066',
};

export type ColorToken = keyof typeof lightColors;

const darkColors: Record<ColorToken, string> = {
  background: '#17120C',
  surface: '#261E14',
  card: '#201911',
  border: '#3B3022',
  text: '#F8F0E4',
  textSecondary: '#B3A492',
  primary: '#FFB443',
  onPrimary: '#2E2418',
  textAccent: '#FFC670',
  primaryTint: '#402D10',
  success: '#5BD48C',
  successTint: '#15321F',
  nap: '#B4B6F0',
  napTint: '#272740',
  danger: '#FF8078',
  dangerTint: '#3D1C1A',
  textInverse: '#17120C',
  backdrop: '#00000099',
};

export type Theme = {
  isDark: boolean;
  colors: Record<ColorToken, string>;
  /** Values for the `boxShadow` style. */
  shadows: { raised: string; floating: string };
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    raised: '0 4px 14px rgba(122, 78, 20, 0.10)',
    floating: '0 8px 24px rgba(84, 52, 12, 0.18)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    raised: '0 4px 14px rgba(0, 0, 0, 0.22)',
    floating: '0 8px 24px rgba(0, 0, 0, 0.45)',
  },
};

/** Pairs of a text colour and the tint that it is legible on. */
export const tones = {
  accent: { foreground: 'textAccent', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  nap: { foreground: 'nap', background: 'napTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'textSecondary', background: 'surface' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, lg: 20, xl: 26, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  header: 68,
  tabBar: 62,
  maxContentWidth: 620,
} as const;

/** The largest text scale where the space is fixed: headers, tabs, badges and names on cards. */
export const MAX_FIXED_FONT_SCALE = 1.2;

export const fontSources = { Fredoka_600SemiBold, ...Ionicons.font };

const displayFont = 'Fredoka_600SemiBold';

export const typography = {
  wordmark: { fontFamily: displayFont, fontSize: 44, lineHeight: 54 },
  display: { fontFamily: displayFont, fontSize: 30, lineHeight: 37 },
  title: { fontFamily: displayFont, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: displayFont, fontSize: 18, lineHeight: 23 },
  headingSmall: { fontFamily: displayFont, fontSize: 13, lineHeight: 18 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  callout: { fontSize: 15, lineHeight: 20 },
  calloutStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  overline: {
    fontSize: 13,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
