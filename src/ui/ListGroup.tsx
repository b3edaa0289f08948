import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { spacing } from '@/theme';

import { Card, CARD_PADDING } from './Card';
import { Divider } from './Divider';
import { Field } from './Field';

const CARD_STYLE = { paddingVertical: spacing.xxs, paddingHorizontal: CARD_PADDING };

interface ListGroupProps {
  /** A label above the card. */
  title?: string;
  children: ReactNode;
  testID?: string;
}

/** A card with a divider between each pair of children. */
export function ListGroup({ title, children, testID }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Field label={title}>
      <Card gap="none" padding="none" style={CARD_STYLE} testID={testID}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Field>
  );
}
