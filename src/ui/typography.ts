import type { TextStyle } from 'react-native';

import {
  fontFamilies,
  MYANMAR_LINE_HEIGHT_RATIO,
  typeScale,
  type TextVariant,
  type TypeStyle,
} from '@/theme';

const MYANMAR_RUN = /([\u1000-\u109F\uA9E0-\uA9FF\uAA60-\uAA7F]+)/;

export function hasMyanmarScript(text: string): boolean {
  return MYANMAR_RUN.test(text);
}

/** Splits `text` into alternating runs of Myanmar and other characters. */
export function splitScriptRuns(text: string): string[] {
  return text.split(MYANMAR_RUN).filter((run) => run !== '');
}

/** React Native has no font fallback list, so the font and its metrics depend on the script. */
export function getFontStyle(variant: TextVariant, isMyanmar: boolean): TextStyle {
  const { font, size, lineHeight, myanmarSize, isUpperCase }: TypeStyle = typeScale[variant];
  if (isMyanmar) {
    return {
      fontFamily: font === 'body' ? fontFamilies.myanmar : fontFamilies.myanmarBold,
      fontSize: myanmarSize,
      lineHeight: Math.ceil(myanmarSize * MYANMAR_LINE_HEIGHT_RATIO),
    };
  }
  return {
    fontFamily: fontFamilies[font],
    fontSize: size,
    lineHeight,
    ...(isUpperCase && { textTransform: 'uppercase', letterSpacing: 0.8 }),
  };
}
