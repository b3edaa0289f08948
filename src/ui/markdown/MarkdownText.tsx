import { use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { fontFamilies, MYANMAR_LINE_HEIGHT_RATIO } from '@/theme';

import { useTheme } from '../ThemeProvider';
import { useScaledText } from '../useScaledText';
import { MarkdownContext } from './MarkdownContext';

export const MARKDOWN_FONTS = {
  title: { size: 22, isBold: true, color: 'text' },
  heading: { size: 19, isBold: true, color: 'text' },
  subheading: { size: 16, isBold: true, color: 'text' },
  body: { size: 15, isBold: false, color: 'text' },
  marker: { size: 15, isBold: true, color: 'primaryText' },
  caption: { size: 13, isBold: false, color: 'textSecondary' },
  tableHeader: { size: 13, isBold: true, color: 'text' },
  tableCell: { size: 13, isBold: false, color: 'text' },
} as const;

export type MarkdownVariant = keyof typeof MARKDOWN_FONTS;

export function MarkdownText({
  variant,
  style,
  ...textProps
}: TextProps & { variant: MarkdownVariant }): ReactNode {
  const { colors } = useTheme();
  const { textScale } = use(MarkdownContext);
  const { size, isBold, color } = MARKDOWN_FONTS[variant];
  const fontSize = Math.round(size * textScale);
  const font = {
    fontFamily: isBold ? fontFamilies.myanmarBold : fontFamilies.myanmar,
    fontSize,
    lineHeight: Math.ceil(fontSize * MYANMAR_LINE_HEIGHT_RATIO),
    color: colors[color],
  };
  const scalingProps = useScaledText({ style: [font, style] });
  return <NativeText {...textProps} {...scalingProps} />;
}
