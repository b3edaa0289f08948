import { type ReactNode, useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { RECIPE_LIMITS } from '@/lib/recipe';
import { convertToGrams } from '@/lib/units';
import { convertYeast, YEAST_TYPES, type YeastType } from '@/lib/yeast';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormNumberField } from '@/ui/FormNumberField';
import { ResultCard } from '@/ui/ResultCard';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { useNumberFields } from './useNumberFields';

const FIELDS = { amount: { max: RECIPE_LIMITS.lineWeightG, isOptional: true } };

export function YeastScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatWeightParts, inputUnit, unitLabels } = useFormatter();
  const { form, values } = useNumberFields(FIELDS);
  const [fromType, setFromType] = useState<YeastType>('fresh');
  const [toType, setToType] = useState<YeastType>('instant');

  const options = YEAST_TYPES.map((value) => ({ value, label: t(`tools.yeast.type.${value}`) }));
  const result = values.amount
    ? formatWeightParts(convertYeast(convertToGrams(values.amount, inputUnit), fromType, toType))
    : undefined;

  return (
    <Screen title={t('tools.yeast.title')}>
      <ResultCard
        testID="yeast-result"
        label={t(`tools.yeast.result.${toType}`)}
        value={result?.value ?? '—'}
        unit={result?.unit}
      >
        <Text variant="note">
          {t(result ? `tools.yeast.usage.${toType}` : 'tools.yeast.enterAmount')}
        </Text>
      </ResultCard>
      <FormNumberField
        control={form.control}
        name="amount"
        label={t('tools.yeast.amount')}
        unit={unitLabels[inputUnit]}
      />
      <ChipGroup
        layout="segmented"
        label={t('tools.yeast.from')}
        options={options}
        value={fromType}
        onChange={setFromType}
      />
      <ChipGroup
        layout="segmented"
        label={t('tools.yeast.to')}
        options={options}
        value={toType}
        onChange={setToType}
      />
    </Screen>
  );
}
