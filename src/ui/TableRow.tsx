import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Row } from './Row';
import { Text } from './Text';

interface TableRowProps {
  /** The first column, which takes the remaining width. */
  label: ReactNode;
  isHeader?: boolean;
  /** TableCells. */
  children: ReactNode;
  testID?: string;
}

/** A row of a table; put the rows in a ListGroup. When the cells do not fit, they wrap below. */
export function TableRow({ label, isHeader, children, testID }: TableRowProps): ReactNode {
  return (
    <Row wrap gap="none" testID={testID} style={[styles.row, isHeader && styles.header]}>
      <Row wrap gap="xs" style={styles.label}>
        {typeof label === 'string' ? (
          <Text
            flex
            variant={isHeader ? 'label' : 'body'}
            tone={isHeader ? 'secondary' : 'default'}
          >
            {label}
          </Text>
        ) : (
          label
        )}
      </Row>
      <Row gap="xs" style={styles.cells}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
  header: { minHeight: 36 },
  label: { flexGrow: 1, flexBasis: 76, paddingVertical: spacing.xs, paddingRight: spacing.xs },
  cells: { marginLeft: 'auto' },
});
