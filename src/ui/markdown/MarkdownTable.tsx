import { createContext, use, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { sumBy } from '@/lib/sumBy';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { createStyles } from '../createStyles';
import { MarkdownContext } from './MarkdownContext';
import { MARKDOWN_FONTS, MarkdownText } from './MarkdownText';
import { measureColumns, type TableColumn } from './tableColumns';

const CELL_PADDING = 5;

const ColumnsContext = createContext<(TableColumn & { minWidth: number })[]>([]);

interface MarkdownTableProps {
  cellTexts: string[][];
  children: ReactNode;
}

/** Wraps its cells to fit the screen, and scrolls sideways only where a word would break. */
export function MarkdownTable({ cellTexts, children }: MarkdownTableProps): ReactNode {
  const styles = useStyles();
  const { textScale } = use(MarkdownContext);
  const { fontScale } = useWindowDimensions();
  const fontSize = MARKDOWN_FONTS.tableCell.size * textScale * fontScale;
  const columns = measureColumns(cellTexts).map((column) => ({
    ...column,
    minWidth: Math.ceil(column.minWidthEm * fontSize) + 2 * CELL_PADDING,
  }));
  const minWidth = sumBy(columns, (column) => column.minWidth) + 2 * spacing.xs;

  return (
    <View style={styles.table}>
      <ScrollView
        testID="markdown-table"
        horizontal
        persistentScrollbar
        contentContainerStyle={[styles.content, { width: minWidth }]}
      >
        <ColumnsContext value={columns}>{children}</ColumnsContext>
      </ScrollView>
    </View>
  );
}

interface TablePartProps {
  isHeader: boolean;
  children: ReactNode;
}

export function MarkdownTableRow({ isHeader, children }: TablePartProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.row, isHeader ? styles.header : styles.bodyRow]}>{children}</View>;
}

export function MarkdownTableCell({
  columnIndex,
  isHeader,
  children,
}: TablePartProps & { columnIndex: number }): ReactNode {
  const styles = useStyles();
  const column = use(ColumnsContext)[columnIndex];
  return (
    <View style={[styles.cell, { flexBasis: column?.minWidth, flexGrow: column?.weight }]}>
      <MarkdownText
        variant={isHeader ? 'tableHeader' : 'tableCell'}
        style={columnIndex > 0 && column?.isNumeric && styles.number}
      >
        {children}
      </MarkdownText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderRadius: radii.button,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
  content: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  header: { backgroundColor: colors.surfaceMuted, alignItems: 'flex-end' },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  cell: { padding: CELL_PADDING },
  number: { textAlign: 'right' },
}));
