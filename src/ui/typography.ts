import type { TextStyle } from 'react-native';

import {
  fontFamilies,
  MYANMAR_LINE_HEIGHT_RATIO,
  typeScale,
  type TextVariant,
  type TypeStyle,
} from '@/theme';

import { memoizeStyle } from './memoizeStyle';

const MYANMAR_RUN = /([\u1000-\u109F\uA9E0-\uA9FF\uAA60-\uAA7F]+)/;

/** Units and symbols such as g, ppm, aW and pH change their meaning in upper case. */
const CASE_SENSITIVE_TERM = /^[a-z]|[a-z][A-Z]|\([a-z]/;

export function hasMyanmarScript(text: string): boolean {
  return MYANMAR_RUN.test(text);
}

export function startsWithDigit(text: string): boolean {
  return /^[\d\u1040-\u1049]/.test(text);
}

/** Splits `text` into alternating runs of Myanmar and other characters. */
export function splitScriptRuns(text: string): string[] {
  return text.split(MYANMAR_RUN).filter((run) => run !== '');
}

/** Also aligns Latin text with Burmese text that stands beside it. */
export function getMyanmarLineHeight(variant: TextVariant): number {
  return Math.ceil(typeScale[variant].myanmarSize * MYANMAR_LINE_HEIGHT_RATIO);
}

const getMyanmarStyle = memoizeStyle((variant: TextVariant): TextStyle => {
  const { font, myanmarSize } = typeScale[variant];
  return {
    fontFamily: font === 'body' ? fontFamilies.myanmar : fontFamilies.myanmarBold,
    fontSize: myanmarSize,
    lineHeight: getMyanmarLineHeight(variant),
  };
});

const getLatinStyle = memoizeStyle((variant: TextVariant, isUpperCase: boolean): TextStyle => {
  const { font, size, lineHeight } = typeScale[variant];
  return {
    fontFamily: fontFamilies[font],
    fontSize: size,
    lineHeight,
    ...(isUpperCase && { textTransform: 'uppercase', letterSpacing: 0.8 }),
  };
});

/** React Native has no font fallback list, so the font and its metrics depend on the script. */
export function getFontStyle(variant: TextVariant, text: string): TextStyle {
  if (hasMyanmarScript(text)) return getMyanmarStyle(variant);
  const { isUpperCase = false }: TypeStyle = typeScale[variant];
  return getLatinStyle(variant, isUpperCase && !CASE_SENSITIVE_TERM.test(text));
}
