import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { fontFamilies, typeScale, type TextVariant } from '@/theme';

import { memoizeStyle } from './memoizeStyle';
import { useTheme } from './ThemeProvider';
import { TONE_COLORS, type Tone } from './tones';
import { getFontStyle, hasMyanmarScript, splitScriptRuns } from './typography';
import { useScaledText } from './useScaledText';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row, and wraps inside it. */
  flex?: boolean;
}

const getTextStyle = memoizeStyle(
  (color: string, align: TextProps['align'], flex: TextProps['flex']): TextStyle => ({
    color,
    textAlign: align,
    flex: flex ? 1 : undefined,
  }),
);

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  flex,
  style,
  'aria-live': ariaLive,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const text = getTextContent(children);
  const isMixedNumber = typeScale[variant].font === 'number' && hasMyanmarScript(text);
  const scalingProps = useScaledText({
    allowFontScaling: textProps.allowFontScaling,
    maxFontSizeMultiplier: textProps.maxFontSizeMultiplier,
    style: [
      getFontStyle(variant, text),
      getTextStyle(colors[TONE_COLORS[tone]], align, flex),
      style,
    ],
  });

  return (
    <NativeText
      {...textProps}
      {...scalingProps}
      // React Native translates `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
    >
      {isMixedNumber ? Children.map(children, applyNumberFont) : children}
    </NativeText>
  );
}

function getTextContent(children: ReactNode): string {
  if (typeof children === 'string') return children;
  return Children.toArray(children)
    .map((child) =>
      isValidElement<PropsWithChildren>(child) ? getTextContent(child.props.children) : child,
    )
    .join('');
}

/** Keeps Latin digits in the number font when they stand beside a Burmese unit. */
function applyNumberFont(child: ReactNode): ReactNode {
  if (typeof child !== 'string' && typeof child !== 'number') return child;
  return splitScriptRuns(String(child)).map((run, index) =>
    /\d/.test(run) ? (
      <NativeText key={index} style={{ fontFamily: fontFamilies.number }}>
        {run}
      </NativeText>
    ) : (
      run
    ),
  );
}
