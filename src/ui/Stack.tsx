import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from '@/theme';

import { memoizeStyle } from './memoizeStyle';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** The share of the parent's free space; `true` is 1. */
  flex?: boolean | number;
}

export const getStackStyle = memoizeStyle(
  (
    gap: Spacing,
    padding: StackProps['padding'],
    align: StackProps['align'],
    justify: StackProps['justify'],
    flex: StackProps['flex'],
  ): ViewStyle => ({
    gap: spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex: flex ? Number(flex) : undefined,
  }),
);

/** Lays its children out vertically. */
export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps): ReactNode {
  return <View {...viewProps} style={[getStackStyle(gap, padding, align, justify, flex), style]} />;
}
