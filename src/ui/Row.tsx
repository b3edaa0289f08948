import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStackStyle, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Lays its children out horizontally. */
export function Row({
  gap = 'sm',
  padding,
  align = 'center',
  justify,
  flex,
  wrap,
  style,
  ...viewProps
}: RowProps): ReactNode {
  const stackStyle = getStackStyle(gap, padding, align, justify, flex);
  return <View {...viewProps} style={[stackStyle, wrap ? styles.wrap : styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexDirection: 'row', flexWrap: 'wrap' },
});
