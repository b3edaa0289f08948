import Joi from 'joi';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createFormResolver } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useReferenceData } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { estimateRecipe } from '@/lib/estimates';
import { parseValidNumber } from '@/lib/numberInput';
import {
  PACKAGING_TYPES,
  STORAGE_TYPES,
  type Packaging,
  type Recipe,
  type StorageType,
} from '@/lib/recipe';
import { HEAT_THRESHOLD_C, MAX_STORAGE_TEMP_C, MIN_STORAGE_TEMP_C } from '@/lib/shelfLife';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormChipGroup } from '@/ui/FormChipGroup';
import { FormNumberField } from '@/ui/FormNumberField';
import { Notice } from '@/ui/Notice';
import { ResultCard } from '@/ui/ResultCard';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { DisclaimerLine } from './DisclaimerLine';
import { useEstimateTexts } from './useEstimateTexts';
import { useSaveFields } from './useSaveFields';
import { WarmerRuleNotice } from './WarmerRuleNotice';

const TEMPERATURE_RULES = { min: MIN_STORAGE_TEMP_C, max: MAX_STORAGE_TEMP_C };
const TYPICAL_TEMPS_C: Record<StorageType, number> = {
  ambient: 30,
  air_conditioned: 24,
  chilled: 4,
};

interface StorageForm<Temperature> {
  storageType: StorageType;
  storageTempC: Temperature;
  packaging: Packaging;
}

interface StorageSheetProps {
  recipe: Recipe;
  onClose: () => void;
}

export function StorageSheet({ recipe, onClose }: StorageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatNumberInput } = useFormatter();
  const { createNumberSchema } = useFieldSchemas();
  const { getDayUnit } = useEstimateTexts();
  const { data } = useReferenceData();
  const saveFields = useSaveFields(recipe.id, onClose);
  const [isTemperatureTyped, setIsTemperatureTyped] = useState(false);

  const { control, formState, handleSubmit, setValue } = useForm<
    StorageForm<string>,
    unknown,
    StorageForm<number>
  >({
    mode: 'onChange',
    defaultValues: {
      storageType: recipe.storageType ?? 'ambient',
      storageTempC: formatNumberInput(recipe.storageTempC ?? TYPICAL_TEMPS_C.ambient),
      packaging: recipe.packaging ?? 'bagged',
    },
    resolver: createFormResolver(
      Joi.object({
        storageType: Joi.valid(...STORAGE_TYPES),
        storageTempC: createNumberSchema(TEMPERATURE_RULES),
        packaging: Joi.valid(...PACKAGING_TYPES),
      }),
    ),
  });
  const [storageType, temperatureText, packaging] = useWatch({
    control,
    name: ['storageType', 'storageTempC', 'packaging'],
  });

  const storageTempC = parseValidNumber(temperatureText, TEMPERATURE_RULES) ?? undefined;
  const shelfLife =
    data && estimateRecipe({ ...recipe, storageType, storageTempC, packaging }, data).shelfLife;
  const days = shelfLife?.status === 'ok' ? shelfLife.days : null;

  function changeStorageType(newType: StorageType): void {
    setValue('storageType', newType, { shouldDirty: true });
    if (isTemperatureTyped || newType === storageType) return;
    setValue('storageTempC', formatNumberInput(TYPICAL_TEMPS_C[newType]), { shouldDirty: true });
  }

  return (
    <Sheet
      visible
      title={t('estimates.storage.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSubmit(saveFields)} />}
    >
      <ResultCard
        testID="storage-result"
        label={t('estimates.shelfLife.name')}
        value={days === null ? '—' : formatNumber(days)}
        unit={days === null ? undefined : getDayUnit(days)}
      >
        {(shelfLife?.status === 'no_aw' || shelfLife?.status === 'no_rule') && (
          <Text variant="note">{t(`estimates.shelfLife.${shelfLife.status}`)}</Text>
        )}
      </ResultCard>
      <ChipGroup
        layout="wrap"
        label={t('estimates.storage.type')}
        options={STORAGE_TYPES.map((value) => ({
          value,
          label: t(`estimates.storage.types.${value}`),
        }))}
        value={storageType}
        onChange={changeStorageType}
      />
      <FormNumberField
        control={control}
        name="storageTempC"
        label={t('estimates.storage.temperature')}
        unit="°C"
        onChangeText={() => setIsTemperatureTyped(true)}
      />
      <WarmerRuleNotice storageType={storageType} storageTempC={storageTempC} />
      {storageTempC !== undefined && storageTempC > HEAT_THRESHOLD_C && (
        <Notice
          tone="warning"
          message={t('estimates.suggestion.hot_storage', { temp: formatNumber(storageTempC, 1) })}
        />
      )}
      <FormChipGroup
        control={control}
        name="packaging"
        layout="wrap"
        label={t('estimates.storage.packaging')}
        options={PACKAGING_TYPES.map((value) => ({
          value,
          label: t(`estimates.storage.packagings.${value}`),
        }))}
      />
      <DisclaimerLine />
    </Sheet>
  );
}
