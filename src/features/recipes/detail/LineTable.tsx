import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useLineUnit } from '@/hooks/useLineUnit';
import { useProgressiveList } from '@/hooks/useProgressiveList';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateExactBakersPercents } from '@/lib/bakersPercent';
import type { RecipeCost } from '@/lib/cost';
import type { RecipeLine } from '@/lib/recipe';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { Badge } from '@/ui/Badge';
import { createStyles } from '@/ui/createStyles';
import { ListGroup } from '@/ui/ListGroup';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { TableCell } from '@/ui/TableCell';
import { TableRow } from '@/ui/TableRow';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { FlourIcon } from '../FlourIcon';

const PERCENT_COLUMN_WIDTH = 50;
const COST_COLUMN_WIDTH = 56;
const COST_PADDING = 6;
/** Fills a tall phone's screen below the cost card. */
const INITIAL_ROW_COUNT = 12;

interface LineTableProps {
  lines: readonly RecipeLine[];
  cost: RecipeCost;
  onPressCost: (line: RecipeLine) => void;
}

export function LineTable({ lines, cost, onPressCost }: LineTableProps): ReactNode {
  const { t } = useTranslation();
  const { inputUnit, unitLabels } = useFormatter();
  const percents = calculateExactBakersPercents(lines);
  const mountedLines = useProgressiveList(lines, INITIAL_ROW_COUNT);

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
          <TableCell isHeader width={COST_COLUMN_WIDTH + spacing.xs}>
            {t('common.mmk')}
          </TableCell>
        </TableRow>
        {mountedLines.map((line, index) => (
          <LineTableRow
            key={line.id}
            line={line}
            percent={percents?.[index]}
            costMmk={cost.lineCostsMmk[index] ?? null}
            onPressCost={onPressCost}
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
  onPressCost: (line: RecipeLine) => void;
}

const LineTableRow = memo(function LineTableRow({
  line,
  percent,
  costMmk,
  onPressCost,
}: LineTableRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatKyat, formatPercent, formatWeight, formatWeightParts, inputUnit } = useFormatter();
  const { name } = useIngredientNames()(line);
  const unit = useLineUnit()(line);
  const styles = useStyles();
  const weightText = formatWeight(line.weightG, unit);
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
      <TableCell tone="primary" accessibilityLabel={weightText}>
        {unit === inputUnit ? formatWeightParts(line.weightG, unit).value : weightText}
      </TableCell>
      <TableCell tone="info" variant="numberSmall" width={PERCENT_COLUMN_WIDTH}>
        {percent === undefined ? '—' : formatPercent(percent)}
      </TableCell>
      <Touchable
        aria-label={t('recipes.detail.editPrice', { name, cost: costText })}
        onPress={() => onPressCost(line)}
        style={styles.costButton}
      >
        <View style={styles.costFill}>
          <TableCell width={COST_COLUMN_WIDTH}>{costText}</TableCell>
        </View>
      </Touchable>
    </TableRow>
  );
});

const useStyles = createStyles(({ colors }) => ({
  name: { flexShrink: 1 },
  costButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  costFill: {
    marginLeft: spacing.xs,
    // The digits stay aligned with the column's header.
    marginRight: -COST_PADDING,
    paddingRight: COST_PADDING,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.background,
  },
}));
