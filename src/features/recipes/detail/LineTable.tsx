import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { calculateExactBakersPercents } from '@/lib/bakersPercent';
import type { RecipeCost } from '@/lib/cost';
import type { RecipeLine } from '@/lib/recipe';
import { Badge } from '@/ui/Badge';
import { ListGroup } from '@/ui/ListGroup';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { TableCell } from '@/ui/TableCell';
import { TableRow } from '@/ui/TableRow';
import { Text } from '@/ui/Text';

import { FlourIcon } from '../FlourIcon';

const PERCENT_COLUMN_WIDTH = 60;

interface LineTableProps {
  lines: readonly RecipeLine[];
  cost: RecipeCost;
  onPressCost: (lineIndex: number) => void;
}

export function LineTable({ lines, cost, onPressCost }: LineTableProps): ReactNode {
  const { t } = useTranslation();
  const { inputUnit, unitLabels } = useFormatter();
  const percents = calculateExactBakersPercents(lines);

  return (
    <>
      <ListGroup>
        <TableRow isHeader label={t('recipes.detail.ingredient')}>
          <TableCell isHeader variant="captionStrong">
            {unitLabels[inputUnit]}
          </TableCell>
          <TableCell isHeader width={PERCENT_COLUMN_WIDTH}>
            %
          </TableCell>
          <TableCell isHeader>{t('common.mmk')}</TableCell>
        </TableRow>
        {lines.map((line, index) => (
          <LineTableRow
            key={line.id}
            line={line}
            percent={percents?.[index]}
            costMmk={cost.lineCostsMmk[index] ?? null}
            onPressCost={() => onPressCost(index)}
          />
        ))}
      </ListGroup>
      {percents === null && <Notice tone="warning" message={t('recipes.noFlour')} />}
    </>
  );
}

interface LineTableRowProps {
  line: RecipeLine;
  percent: number | undefined;
  costMmk: number | null;
  onPressCost: () => void;
}

function LineTableRow({ line, percent, costMmk, onPressCost }: LineTableRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatKyat, formatPercent, formatWeight, formatWeightParts, inputUnit } = useFormatter();
  const { name } = useIngredientNames()(line);
  const costText = formatKyat(costMmk ?? 0);

  const label = (
    <>
      <Row gap="xs" style={styles.name}>
        <Text style={styles.name}>{name}</Text>
        {line.isFlour && <FlourIcon />}
      </Row>
      {costMmk === null && <Badge tone="warning" label={t('recipes.detail.priceMissing')} />}
    </>
  );

  return (
    <TableRow testID="recipe-line" label={label}>
      <TableCell tone="primary" accessibilityLabel={formatWeight(line.weightG, inputUnit)}>
        {formatWeightParts(line.weightG, inputUnit).value}
      </TableCell>
      <TableCell tone="info" width={PERCENT_COLUMN_WIDTH}>
        {percent === undefined ? '—' : formatPercent(percent)}
      </TableCell>
      <TableCell
        accessibilityLabel={t('recipes.detail.editPrice', { name, cost: costText })}
        onPress={onPressCost}
      >
        <Text variant="number" style={styles.cost}>
          {costText}
        </Text>
      </TableCell>
    </TableRow>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  cost: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
