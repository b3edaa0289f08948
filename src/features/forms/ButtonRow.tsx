import { Children, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Row } from '@/ui/Row';

/** Holds an icon and one Burmese word at a `fontScale` of 1. */
const MIN_BUTTON_WIDTH = 130;

/** Gives its `flex` buttons equal widths, and stacks them when large text would wrap a label. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };

  return (
    <Row wrap gap="md" align="stretch">
      {Children.toArray(children).map((button, index) => (
        <Row key={index} align="stretch" style={style}>
          {button}
        </Row>
      ))}
    </Row>
  );
}
