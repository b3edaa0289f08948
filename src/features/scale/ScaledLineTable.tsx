import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useLineUnit } from '@/hooks/useLineUnit';
import type { RecipeLine } from '@/lib/recipe';
import { Icon } from '@/ui/Icon';
import { ListGroup } from '@/ui/ListGroup';
import { TableCell } from '@/ui/TableCell';
import { TableRow } from '@/ui/TableRow';

const SCALED_COLUMN_WIDTH = 84;

interface ScaledLineTableProps {
  lines: readonly RecipeLine[];
  /** In the same order as `lines`; undefined while there is no valid target. */
  scaledLines: readonly RecipeLine[] | undefined;
}

export function ScaledLineTable({ lines, scaledLines }: ScaledLineTableProps): ReactNode {
  const { formatWeight, formatWeightParts } = useFormatter();
  const getNames = useIngredientNames();
  const getLineUnit = useLineUnit();

  return (
    <ListGroup>
      {lines.map((line, index) => {
        const scaledLine = scaledLines?.[index];
        const unit = getLineUnit(line);
        return (
          <TableRow key={line.id} testID="scaled-line" label={getNames(line).name}>
            <TableCell variant="numberSmall" tone="secondary">
              {formatWeightParts(line.weightG, unit).value}
            </TableCell>
            <Icon icon={ArrowRight} size="small" tone="secondary" />
            <TableCell tone="primary" width={SCALED_COLUMN_WIDTH}>
              {scaledLine ? formatWeight(scaledLine.weightG, unit) : '—'}
            </TableCell>
          </TableRow>
        );
      })}
    </ListGroup>
  );
}
