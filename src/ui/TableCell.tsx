import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text, type TextProps } from './Text';

const MAX_FONT_SCALE = 1.3;

interface TableCellProps extends Pick<TextProps, 'variant' | 'tone' | 'testID'> {
  /** The column's minimum width at the default font size; use the same in every row. */
  width?: number;
  isHeader?: boolean;
  accessibilityLabel?: string;
  children: ReactNode;
}

/** A right-aligned number in a TableRow. */
export function TableCell({
  width = 54,
  isHeader,
  variant = isHeader ? 'label' : 'number',
  tone = isHeader ? 'secondary' : 'default',
  accessibilityLabel,
  testID,
  children,
}: TableCellProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const minWidth = width * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View testID={testID} style={{ minWidth }}>
      <Text
        variant={variant}
        tone={tone}
        align="right"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        accessibilityLabel={accessibilityLabel}
      >
        {children}
      </Text>
    </View>
  );
}
