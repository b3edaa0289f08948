import { type ReactNode, useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { convertToGrams, splitWeight, WEIGHT_UNITS, type WeightUnit } from '@/lib/units';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormNumberField } from '@/ui/FormNumberField';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ResultCard } from '@/ui/ResultCard';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { useNumberFields } from './useNumberFields';

const AMOUNT_RULES = { min: 0, max: 1_000_000, isOptional: true };
const FIELDS = { amount: { ...AMOUNT_RULES, defaultValue: 1 }, remainder: AMOUNT_RULES };

const UNIT_ROWS: WeightUnit[][] = [
  ['viss', 'kg', 'lb'],
  ['kyattha', 'g', 'oz'],
];

/** These weights are spoken in two parts, such as 1 viss 25 kyattha. */
const REMAINDER_UNITS: Partial<Record<WeightUnit, WeightUnit>> = { viss: 'kyattha', lb: 'oz' };

export function WeightConverterScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatWeight, formatWeightParts, unitLabels } = useFormatter();
  const { form, values } = useNumberFields(FIELDS);
  const [unit, setUnit] = useState<WeightUnit>('viss');

  const remainderUnit = REMAINDER_UNITS[unit];
  const remainder = remainderUnit && values.remainder;
  const weightG =
    values.amount === null || remainder === null
      ? 0
      : convertToGrams(values.amount ?? 0, unit) +
        convertToGrams(remainder ?? 0, remainderUnit ?? unit);
  const resultUnit = unit === 'g' || unit === 'kg' ? 'viss' : 'g';

  function describeSplitWeight(): string {
    const { wholeCount, remainderG } = splitWeight(weightG, 'viss', 'kyattha');
    const parts = [
      wholeCount > 0 && `${formatNumber(wholeCount)} ${unitLabels.viss}`,
      remainderG > 0 && formatWeight(remainderG, 'kyattha'),
    ];
    return parts.filter(Boolean).join(' ') || formatWeight(weightG, 'kyattha');
  }

  return (
    <Screen title={t('tools.weight.title')}>
      <ResultCard
        testID="weight-result"
        label={t('tools.weight.result')}
        {...(weightG > 0 ? formatWeightParts(weightG, resultUnit) : { value: '—' })}
      >
        <Text variant="bodyStrong">
          {weightG > 0 ? describeSplitWeight() : t('tools.weight.enterAmount')}
        </Text>
      </ResultCard>
      <Row align="flex-start">
        <FormNumberField
          flex
          control={form.control}
          name="amount"
          label={t('tools.weight.amount')}
          unit={unitLabels[unit]}
          onNext={remainderUnit && (() => form.setFocus('remainder'))}
        />
        {remainderUnit && (
          <FormNumberField
            flex
            control={form.control}
            name="remainder"
            label={t('tools.weight.remainder')}
            unit={unitLabels[remainderUnit]}
          />
        )}
      </Row>
      <Stack>
        {UNIT_ROWS.map((rowUnits, index) => (
          <ChipGroup
            key={index}
            layout="segmented"
            accessibilityLabel={t('recipes.editor.weightUnit')}
            options={rowUnits.map((value) => ({ value, label: unitLabels[value] }))}
            value={unit}
            onChange={setUnit}
          />
        ))}
      </Stack>
      <ListGroup testID="weight-table">
        {WEIGHT_UNITS.map((rowUnit) => (
          <ListRow
            key={rowUnit}
            title={t(`tools.weight.unit.${rowUnit}`)}
            value={weightG > 0 ? formatWeightParts(weightG, rowUnit).value : '—'}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
