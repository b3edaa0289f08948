import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme';

import { Text, type TextProps } from './Text';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.3;

interface TableCellProps extends Pick<TextProps, 'variant' | 'tone' | 'testID'> {
  /** The column's minimum width at the default font size; use the same in every row. */
  width?: number;
  isHeader?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  children: ReactNode;
}

/** A right-aligned number in a TableRow. */
export function TableCell({
  width = 54,
  isHeader,
  variant = isHeader ? 'label' : 'number',
  tone = isHeader ? 'secondary' : 'default',
  onPress,
  accessibilityLabel,
  testID,
  children,
}: TableCellProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const minWidth = width * Math.min(fontScale, MAX_FONT_SCALE);
  const text = (
    <Text
      variant={variant}
      tone={tone}
      align="right"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      accessibilityLabel={onPress ? undefined : accessibilityLabel}
    >
      {children}
    </Text>
  );

  if (!onPress) {
    return (
      <View testID={testID} style={{ minWidth }}>
        {text}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      testID={testID}
      onPress={onPress}
      style={[styles.button, { minWidth }]}
    >
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
