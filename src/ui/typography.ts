import type { TextStyle } from 'react-native';

import {
  fontFamilies,
  MYANMAR_LINE_HEIGHT_RATIO,
  typeScale,
  type TextVariant,
  type TypeStyle,
} from '@/theme';

const MYANMAR_RUN = /([\u1000-\u109F\uA9E0-\uA9FF\uAA60-\uAA7F]+)/;

/** Units and symbols such as g, ppm, aW and pH change their meaning in upper case. */
const CASE_SENSITIVE_TERM = /^[a-z]|[a-z][A-Z]|\([a-z]/;

export function hasMyanmarScript(text: string): boolean {
  return MYANMAR_RUN.test(text);
}

/** Splits `text` into alternating runs of Myanmar and other characters. */
export function splitScriptRuns(text: string): string[] {
  return text.split(MYANMAR_RUN).filter((run) => run !== '');
}

/** Also aligns Latin text with Burmese text that stands beside it. */
export function getMyanmarLineHeight(variant: TextVariant): number {
  return Math.ceil(typeScale[variant].myanmarSize * MYANMAR_LINE_HEIGHT_RATIO);
}

/** React Native has no font fallback list, so the font and its metrics depend on the script. */
export function getFontStyle(variant: TextVariant, text: string): TextStyle {
  const { font, size, lineHeight, myanmarSize, isUpperCase }: TypeStyle = typeScale[variant];
  if (hasMyanmarScript(text)) {
    return {
      fontFamily: font === 'body' ? fontFamilies.myanmar : fontFamilies.myanmarBold,
      fontSize: myanmarSize,
      lineHeight: getMyanmarLineHeight(variant),
    };
  }
  return {
    fontFamily: fontFamilies[font],
    fontSize: size,
    lineHeight,
    ...(isUpperCase &&
      !CASE_SENSITIVE_TERM.test(text) && { textTransform: 'uppercase', letterSpacing: 0.8 }),
  };
}
