import Joi from 'joi';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createFormResolver } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateBakingLoss } from '@/lib/bakingLoss';
import { parseValidNumber } from '@/lib/numberInput';
import { calculateTotalWeight, RECIPE_LIMITS, type Recipe } from '@/lib/recipe';
import { calculateUnitWeight, roundWeight } from '@/lib/scaling';
import { Button } from '@/ui/Button';
import { FormNumberField } from '@/ui/FormNumberField';
import { ResultCard } from '@/ui/ResultCard';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { DisclaimerLine } from './DisclaimerLine';
import { useSaveFields } from './useSaveFields';

// The loss is a ratio, so both weights stay in the display unit.
const WEIGHT_RULES = { max: RECIPE_LIMITS.lineWeightG };

interface BakingLossSheetProps {
  recipe: Recipe;
  onClose: () => void;
}

export function BakingLossSheet({ recipe, onClose }: BakingLossSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatWeight, formatWeightInput, inputUnit, unitLabels } = useFormatter();
  const { createNumberSchema } = useFieldSchemas();
  const saveFields = useSaveFields(recipe.id, onClose);

  const { control, formState, handleSubmit, setFocus } = useForm<{ dough: string; baked: string }>({
    defaultValues: { dough: formatWeightInput(calculateUnitWeight(recipe)), baked: '' },
    resolver: createFormResolver(
      Joi.object({
        dough: createNumberSchema(WEIGHT_RULES),
        baked: createNumberSchema(WEIGHT_RULES),
      }),
    ),
  });
  const [doughText, bakedText] = useWatch({ control, name: ['dough', 'baked'] });

  const result = calculateBakingLoss(
    parseValidNumber(doughText, WEIGHT_RULES) ?? 0,
    parseValidNumber(bakedText, WEIGHT_RULES) ?? 0,
  );
  const typedLossPct = result.status === 'ok' ? result.lossPct : undefined;
  const lossPct = formState.isDirty ? typedLossPct : recipe.bakingLossPct;
  const bakedBatchG = calculateTotalWeight(recipe.lines) * (1 - (lossPct ?? 0) / 100);
  const bakedError =
    result.status === 'baked_exceeds_dough' || result.status === 'baked_too_small'
      ? t(`estimates.bakingLoss.${result.status}`)
      : undefined;

  const submitForm = handleSubmit(() => {
    if (typedLossPct !== undefined) saveFields({ bakingLossPct: typedLossPct });
  });
  const isUnchanged = recipe.bakingLossPct !== undefined && !formState.isDirty;

  return (
    <Sheet
      visible
      title={t('estimates.bakingLoss.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={isUnchanged ? onClose : submitForm} />}
    >
      <ResultCard
        testID="baking-loss-result"
        label={t('estimates.bakingLoss.title')}
        value={lossPct === undefined ? '—' : formatPercent(lossPct)}
      >
        <Text variant="note">
          {lossPct === undefined
            ? t('estimates.bakingLoss.hint')
            : t('estimates.bakingLoss.batch', { weight: formatWeight(roundWeight(bakedBatchG)) })}
        </Text>
      </ResultCard>
      <FormNumberField
        control={control}
        name="dough"
        label={t('estimates.bakingLoss.dough')}
        unit={unitLabels[inputUnit]}
        onNext={() => setFocus('baked')}
      />
      <FormNumberField
        control={control}
        name="baked"
        label={t('estimates.bakingLoss.baked')}
        unit={unitLabels[inputUnit]}
        error={bakedError}
      />
      {recipe.bakingLossPct !== undefined && (
        <Button
          variant="ghost"
          size="small"
          label={t('estimates.bakingLoss.remove')}
          onPress={() => saveFields({ bakingLossPct: undefined })}
        />
      )}
      <DisclaimerLine />
    </Sheet>
  );
}
