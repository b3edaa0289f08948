import { Children, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Row } from './Row';

/** Holds a one-word button or a number field at a `fontScale` of 1. */
const MIN_CHILD_WIDTH = 130;

/** Gives its `flex` children equal widths, and stacks them when large text needs more width. */
export function AdaptiveRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexBasis: MIN_CHILD_WIDTH * fontScale };

  return (
    <Row wrap gap="md" align="stretch">
      {Children.toArray(children).map((child, index) => (
        <Row key={index} align="stretch" style={style}>
          {child}
        </Row>
      ))}
    </Row>
  );
}
