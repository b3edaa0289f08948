import Joi from 'joi';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { createFieldError, createFormResolver, type FieldSchemas } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useIngredients } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { RECIPE_LIMITS, type RecipeLine } from '@/lib/recipe';
import { isBlank } from '@/lib/text';
import { Button } from '@/ui/Button';
import { FormNumberField } from '@/ui/FormNumberField';
import { FormTextField } from '@/ui/FormTextField';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import type { PickedIngredient } from '../picker/ingredientChoices';
import { IngredientPicker } from '../picker/IngredientPicker';

const MAX_VALUES = { waterPct: 100, groverE: 100, ph: 14 } as const;
const VALUE_NAMES = ['waterPct', 'groverE', 'ph'] as const;

type CustomIngredient = Pick<RecipeLine, 'customName' | 'waterPct' | 'groverE' | 'ph'>;
type CustomIngredientText = Record<keyof CustomIngredient, string>;

function createSchema(
  { createNumberSchema, createTextSchema }: FieldSchemas,
  needsWaterMessage: string,
): Joi.ObjectSchema {
  const createValueSchema = (max: number): Joi.AnySchema =>
    createNumberSchema({ min: 0, max, isOptional: true });

  return Joi.object({
    customName: createTextSchema({ maxLength: RECIPE_LIMITS.nameLength }),
    waterPct: createValueSchema(MAX_VALUES.waterPct),
    // The aW estimate skips a line without `waterPct`, and would drop its `groverE` unnoticed.
    groverE: createValueSchema(MAX_VALUES.groverE).custom((value: number | undefined, helpers) => {
      const [{ waterPct = '' }] = helpers.state.ancestors as [{ waterPct?: number | string }];
      const needsWater = value !== undefined && isBlank(String(waterPct));
      return needsWater ? createFieldError(helpers, needsWaterMessage) : value;
    }),
    ph: createValueSchema(MAX_VALUES.ph),
  });
}

interface CustomIngredientSheetProps {
  ingredient: CustomIngredient;
  /** Receives all four properties; an undefined one clears its value. */
  onChange: (ingredient: CustomIngredient) => void;
  onClose: () => void;
}

export function CustomIngredientSheet({
  ingredient,
  onChange,
  onClose,
}: CustomIngredientSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatter();
  const fieldSchemas = useFieldSchemas();
  const { byId } = useIngredients();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, handleSubmit, setFocus, setValue } = useForm<
    CustomIngredientText,
    unknown,
    CustomIngredient
  >({
    defaultValues: {
      customName: ingredient.customName,
      waterPct: formatNumberInput(ingredient.waterPct),
      groverE: formatNumberInput(ingredient.groverE),
      ph: formatNumberInput(ingredient.ph),
    },
    resolver: createFormResolver(createSchema(fieldSchemas, t('recipes.custom.needsWater'))),
  });
  const { isDirty } = useFormState({ control });

  function copyValues({ ingredientRefId = '' }: PickedIngredient): void {
    const reference = byId.get(ingredientRefId);
    for (const name of VALUE_NAMES) {
      const text = formatNumberInput(reference?.[name] ?? undefined);
      setValue(name, text, { shouldDirty: true, shouldValidate: true });
    }
  }

  const submitForm = handleSubmit(({ customName, waterPct, groverE, ph }) => {
    onClose();
    onChange({ customName, waterPct, groverE, ph });
  });

  return (
    <>
      <Sheet
        visible
        height="full"
        title={t('recipes.custom.title')}
        isDirty={isDirty}
        footer={<Button label={t('common.done')} onPress={submitForm} />}
        onClose={onClose}
      >
        <FormTextField
          control={control}
          name="customName"
          label={t('recipes.custom.name')}
          onNext={() => setFocus('waterPct')}
        />
        <Text variant="note" tone="secondary">
          {t('recipes.custom.hint')}
        </Text>
        <Button
          variant="secondary"
          icon={Copy}
          label={t('recipes.custom.copyValues')}
          onPress={() => setIsPickerOpen(true)}
        />
        <FormNumberField
          control={control}
          name="waterPct"
          label={t('recipes.custom.waterPct')}
          unit="%"
          onNext={() => setFocus('groverE')}
        />
        <FormNumberField
          control={control}
          name="groverE"
          label={t('recipes.custom.groverE')}
          hint={t('recipes.custom.groverEHint')}
          onNext={() => setFocus('ph')}
        />
        <FormNumberField control={control} name="ph" label={t('recipes.custom.ph')} />
      </Sheet>
      {isPickerOpen && (
        <IngredientPicker
          isReferenceOnly
          title={t('recipes.custom.copyValues')}
          onPick={copyValues}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
