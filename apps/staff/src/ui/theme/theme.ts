import { Platform, type TextStyle } from 'react-native';

const light = {
  page: '#F2F2EF',
  surface: '#FFFFFF',
  sunken: '#E9E9E5',
  line: '#DCDCD7',
  lineStrong: '#84868A',
  text: '#17181A',
  textMuted: '#5B5E63',
  chrome: '#17181A',
  chromeRaised: '#2A2C30',
  onChrome: '#F5F5F2',
  onChromeMuted: '#ABAEB4',
  accent: '#FFB300',
  accentEdge: '#C78A00',
  onAccent: '#17181A',
  accentText: '#805200',
  accentSoft: '#FFF3D1',
  success: '#136C3A',
  successSoft: '#E1F3E8',
  danger: '#B3261E',
  dangerSoft: '#FBE9E7',
  scrim: 'rgba(8, 9, 10, 0.6)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#101113',
  surface: '#1B1D20',
  sunken: '#26292D',
  line: '#33363B',
  lineStrong: '#7B7F86',
  text: '#F1F1EE',
  textMuted: '#A9ACB2',
  chrome: '#08090A',
  chromeRaised: '#212327',
  accentEdge: '#B07A00',
  accentText: '#FFC53D',
  accentSoft: '#3A2E0E',
  success: '#63D392',
  successSoft: '#12301F',
  danger: '#FF8F87',
  dangerSoft: '#3D1815',
};

/** Chrome is near-black in both schemes, so whatever stands on it takes the dark colours. */
const onChrome = (base: Colors): Colors => ({
  ...dark,
  page: base.chrome,
  surface: base.chrome,
  sunken: base.chromeRaised,
  chrome: base.chrome,
  chromeRaised: base.chromeRaised,
  text: base.onChrome,
  textMuted: base.onChromeMuted,
});

export const palettes = {
  light: { work: light, chrome: onChrome(light) },
  dark: { work: dark, chrome: onChrome(dark) },
};

/** The ink and ground that go with each kind of news. */
export const tones = {
  neutral: { ink: 'textMuted', ground: 'sunken' },
  warning: { ink: 'accentText', ground: 'accentSoft' },
  success: { ink: 'success', ground: 'successSoft' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;
export type Tone = keyof typeof tones;

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const sizes = {
  target: 48,
  key: 56,
  row: 56,
  radius: 4,
  keyEdge: 2,
  readable: 720,
} as const;

export const breakpoints = { tablet: 768, desktop: 1100 } as const;

export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", "PingFang SC", "Microsoft YaHei", "Noto Sans CJK SC", sans-serif',
});

export const typography = {
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  secondary: { fontSize: 15, lineHeight: 21 },
  body: { fontSize: 16, lineHeight: 23 },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '600' },
  title: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  figure: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  display: { fontSize: 40, lineHeight: 50, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
