import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from '@/theme';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** The share of the parent's free space; `true` is 1. */
  flex?: boolean | number;
}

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
  const layout: ViewStyle = {
    gap: spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex: flex ? Number(flex) : undefined,
  };
  return <View {...viewProps} style={[layout, style]} />;
}
