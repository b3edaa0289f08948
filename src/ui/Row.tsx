import type { ReactNode } from 'react';

import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Lays its children out horizontally. */
export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...stackProps
}: RowProps): ReactNode {
  return (
    <Stack
      {...stackProps}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
