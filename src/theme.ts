export type ColorScheme = 'light' | 'dark';

/** A saturated background. At most one card per screen has one. */
export type Fill = 'accent' | 'info' | 'primary' | 'danger';

const INK = '#26170F';
const OFF_WHITE = '#FFFDF7';

const lightColors = {
  background: '#F8F0E0',
  surface: OFF_WHITE,
  surfaceMuted: '#F0E3CC',
  outline: INK,
  fieldBorder: '#927A62',
  divider: '#F0E3CC',
  text: INK,
  textSecondary: '#6A5140',
  onSurface: INK,
  primary: '#F47B45',
  accent: '#FFC43D',
  info: '#7AD0BE',
  success: '#5DB374',
  onFill: INK,
  danger: '#C62F26',
  onDanger: OFF_WHITE,
  inverse: INK,
  onInverse: OFF_WHITE,
  primaryText: '#A93D12',
  infoText: '#1C665A',
  infoSurface: '#D9F0E9',
  successText: '#22683C',
  successSurface: '#DDF0DF',
  warningText: '#744D00',
  warningSurface: '#FFE9B3',
  dangerText: '#AE231B',
  dangerSurface: '#FCE2DE',
  tabBar: INK,
  tabIdle: '#C4AE9B',
  backdrop: 'rgba(38, 23, 15, 0.55)',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  ...lightColors,
  background: '#18120E',
  surface: '#251C16',
  surfaceMuted: '#31261D',
  outline: '#4A3A2E',
  fieldBorder: '#8A7461',
  divider: '#382C22',
  text: '#F8EDE0',
  textSecondary: '#C4AE9B',
  onSurface: '#F8EDE0',
  primary: '#FF8F5C',
  accent: '#FFCF63',
  inverse: '#F8EDE0',
  onInverse: INK,
  primaryText: '#FFA47C',
  infoText: '#86DAC8',
  infoSurface: '#15332D',
  successText: '#8FD8A2',
  successSurface: '#1C3323',
  warningText: '#FFCF63',
  warningSurface: '#3B2D0E',
  dangerText: '#FF9A90',
  dangerSurface: '#431D19',
  tabBar: '#251C16',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const mascotColors = {
  line: INK,
  body: '#F2A93B',
  wing: lightColors.primary,
  belly: '#FFF3D6',
  white: OFF_WHITE,
  drop: lightColors.info,
};

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 18, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const GUTTER = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
export const OUTLINE_WIDTH = 2;

export const radii = { field: 14, button: 16, card: 22, result: 26, sheet: 30, pill: 999 } as const;

export const durationsMs = { pressIn: 90, pressOut: 160, fade: 180 } as const;

export const CONTROL_SHADOW_OFFSET = 3;

/** One family name per weight: Android ignores `fontWeight` on a loaded font. */
export const fontFamilies = {
  heading: 'BricolageGrotesque_700Bold',
  body: 'NunitoSans_400Regular',
  bodyBold: 'NunitoSans_700Bold',
  number: 'SpaceGrotesk_700Bold',
  myanmar: 'NotoSansMyanmar_400Regular',
  myanmarBold: 'NotoSansMyanmar_700Bold',
} as const;

/** Stacked Myanmar glyphs are clipped on iOS below this multiple of the font size. */
export const MYANMAR_LINE_HEIGHT_RATIO = 1.9;

export interface TypeStyle {
  font: 'heading' | 'body' | 'bodyBold' | 'number';
  size: number;
  lineHeight: number;
  myanmarSize: number;
  /** Applies to Latin text only. */
  isUpperCase?: boolean;
}

export const typeScale = {
  display: { font: 'heading', size: 34, lineHeight: 40, myanmarSize: 30 },
  title: { font: 'heading', size: 29, lineHeight: 36, myanmarSize: 23 },
  heading: { font: 'heading', size: 21, lineHeight: 27, myanmarSize: 18 },
  subheading: { font: 'heading', size: 18, lineHeight: 24, myanmarSize: 16 },
  body: { font: 'body', size: 16, lineHeight: 23, myanmarSize: 14 },
  bodyStrong: { font: 'bodyBold', size: 16, lineHeight: 23, myanmarSize: 14 },
  button: { font: 'bodyBold', size: 16, lineHeight: 22, myanmarSize: 15 },
  note: { font: 'body', size: 14, lineHeight: 20, myanmarSize: 13 },
  chip: { font: 'bodyBold', size: 14, lineHeight: 20, myanmarSize: 13 },
  label: { font: 'bodyBold', size: 12, lineHeight: 18, myanmarSize: 13, isUpperCase: true },
  caption: { font: 'body', size: 13, lineHeight: 19, myanmarSize: 12 },
  captionStrong: { font: 'bodyBold', size: 13, lineHeight: 19, myanmarSize: 12 },
  numberHero: { font: 'number', size: 56, lineHeight: 64, myanmarSize: 48 },
  numberDisplay: { font: 'number', size: 40, lineHeight: 48, myanmarSize: 34 },
  numberXLarge: { font: 'number', size: 28, lineHeight: 34, myanmarSize: 24 },
  numberLarge: { font: 'number', size: 20, lineHeight: 26, myanmarSize: 18 },
  number: { font: 'number', size: 16, lineHeight: 23, myanmarSize: 15 },
  numberSmall: { font: 'number', size: 13, lineHeight: 19, myanmarSize: 13 },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typeScale;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** `boxShadow` values; the dark theme has none. */
  shadows: Partial<Record<'control' | 'result' | 'card', string>>;
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: lightColors,
    shadows: {
      control: `${CONTROL_SHADOW_OFFSET}px ${CONTROL_SHADOW_OFFSET}px 0px ${INK}`,
      result: `5px 5px 0px ${INK}`,
      card: '4px 4px 0px rgba(38, 23, 15, 0.14)',
    },
  },
  dark: { colorScheme: 'dark', colors: darkColors, shadows: {} },
};

function createFillTheme(text: string): Theme {
  const plainText = { text, textSecondary: text, primaryText: text, infoText: text };
  return {
    ...themes.light,
    colors: { ...lightColors, ...plainText, fieldBorder: text, divider: text },
  };
}

const brightFillTheme = createFillTheme(INK);

/** Themes for the content of a fill. A fill is equally bright in both colour schemes. */
export const fillThemes: Record<Fill, Theme> = {
  accent: brightFillTheme,
  info: brightFillTheme,
  primary: brightFillTheme,
  danger: createFillTheme(OFF_WHITE),
};
