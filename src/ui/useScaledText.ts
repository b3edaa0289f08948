import { createContext, use } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

/** The system's font scale. It arrives by context, so that no text subscribes to the window. */
export const FontScaleContext = createContext(1);

type ScalingProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/**
 * Multiplies `fontSize` and `lineHeight` by the same factor, in place of native scaling. Android 14
 * and later enlarge big values less than small ones, which makes Burmese lines overlap, and every
 * Android version ignores `maxFontSizeMultiplier` for `lineHeight`.
 */
export function useScaledText({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: ScalingProps): ScalingProps {
  const factor = Math.min(use(FontScaleContext), maxFontSizeMultiplier ?? Infinity);
  if (!allowFontScaling || factor === 1) return { style, allowFontScaling: false };

  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const scaledFont = {
    fontSize: fontSize && fontSize * factor,
    lineHeight: lineHeight && lineHeight * factor,
  };
  return { style: [style, scaledFont], allowFontScaling: false };
}
