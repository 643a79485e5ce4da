import { StyleSheet, useColorScheme } from 'react-native';

const light = {
  page: '#F8F9FF',
  card: '#FFFFFF',
  inset: '#F8FAFC',
  tint: '#E5EEFF',
  border: '#E2E8F0',
  fieldBorder: '#8691A3',
  text: '#0F172A',
  muted: '#556274',
  primary: '#002D72',
  onPrimary: '#FFFFFF',
  secondary: '#00668A',
  hero: '#002D72',
  onHero: '#FFFFFF',
  onHeroMuted: '#B9CBFF',
  interest: '#0F766E',
  interestFill: '#0D9488',
  progress: '#38BDF8',
  track: '#DCE9FF',
  saving: '#046D40',
  savingSurface: '#DCFCE7',
  attention: '#6B4800',
  attentionSurface: '#FFF6DA',
  attentionStrong: '#FBE3A1',
  error: '#BA1A1A',
  errorSurface: '#FFDAD6',
  scrim: 'rgba(15, 23, 42, 0.45)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#07112A',
  card: '#0F1C3B',
  inset: '#0B1733',
  tint: '#1A2E5C',
  border: '#223460',
  fieldBorder: '#62759F',
  text: '#EEF2FC',
  muted: '#A5B3CF',
  primary: '#B1C8FF',
  onPrimary: '#001A48',
  secondary: '#7BD0FF',
  hero: '#12367F',
  onHero: '#FFFFFF',
  onHeroMuted: '#C3D3FF',
  interest: '#5FD9C9',
  interestFill: '#1FB5A5',
  progress: '#38BDF8',
  track: '#1F3566',
  saving: '#7EE2AC',
  savingSurface: '#0C3626',
  attention: '#F8D98A',
  attentionSurface: '#30280F',
  attentionStrong: '#514112',
  error: '#FFB4AB',
  errorSurface: '#4E1418',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTES = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { tile: 8, input: 12, card: 16, button: 26 } as const;
export const TAP_SIZE = 44;
export const COLUMN_WIDTH = 560;
export const CARD_SHADOW = '0 4px 20px rgba(15, 23, 42, 0.05)';

export const fonts = {
  regular: 'Manrope_400Regular',
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extrabold: 'Manrope_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 30, lineHeight: 38 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.medium, fontSize: 16 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  item: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
  tiny: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
} as const;

const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = (): Colors => PALETTES[useScheme()];

/** Makes a hook for styles that are built once per palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles(): Styles {
    return sheets[useScheme()];
  };
}

export const common = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
