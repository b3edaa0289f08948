import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { RECIPE_LIMITS } from '@/lib/recipe';
import { SYSTEM_UNITS, type WeightUnit } from '@/lib/units';
import { useServices, useSettings } from '@/runtime/hooks';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { Field } from '@/ui/Field';
import { ListGroup } from '@/ui/ListGroup';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/useToast';

import type { PickedIngredient } from '../picker/ingredientChoices';
import { MultiIngredientPicker } from '../picker/MultiIngredientPicker';
import { LineOptionsSheet } from './LineOptionsSheet';
import { LineRow } from './LineRow';
import { FlourWeightProvider } from './LiveFigures';
import { convertLines, type RecipeForm } from './recipeForm';

interface LineEditorProps {
  form: RecipeForm;
  isPickerOpen: boolean;
  onChangePickerOpen: (isOpen: boolean) => void;
}

export function LineEditor({ form, isPickerOpen, onChangePickerOpen }: LineEditorProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setFocus, setValue } = form;
  const { createId } = useServices();
  const { small, large } = SYSTEM_UNITS[useSettings().unitSystem];
  const formatter = useFormatter();
  const getNames = useIngredientNames();
  const showToast = useToast();
  const lines = useFieldArray({ control, name: 'lines', keyName: 'fieldKey' });
  const weightUnit = useWatch({ control, name: 'weightUnit' });
  const { errors } = useFormState({ control, name: 'lines', exact: true });
  const [optionsIndex, setOptionsIndex] = useState<number | null>(null);
  const { fields } = lines;

  function addLines(ingredients: PickedIngredient[]): void {
    lines.append(
      ingredients.map((ingredient) => ({ ...ingredient, id: createId(), weightText: '' })),
      { focusName: `lines.${fields.length}.weightText` },
    );
  }

  function removeLine(index: number): void {
    const line = getValues(`lines.${index}`);
    const unit = weightUnit;
    lines.remove(index);
    setOptionsIndex(null);

    function restoreLine(): void {
      const values = getValues();
      if (values.lines.length >= RECIPE_LIMITS.lineCount) return;
      const restoredLines = convertLines(
        { lines: [line], weightUnit: unit },
        values.weightUnit,
        formatter,
      );
      lines.insert(index, restoredLines, { shouldFocus: false });
    }

    showToast({
      tone: 'info',
      message: t('recipes.editor.lineRemoved', { name: getNames(line).name }),
      action: { label: t('common.undo'), onPress: restoreLine },
    });
  }

  function moveLine(fromIndex: number, toIndex: number): void {
    lines.move(fromIndex, toIndex);
    setOptionsIndex(toIndex);
  }

  function changeWeightUnit(unit: WeightUnit): void {
    const convertedLines = convertLines(getValues(), unit, formatter);
    setValue('weightUnit', unit);
    lines.replace(convertedLines);
  }

  const hasLines = fields.length > 0;
  const noLinesError = errors.lines?.message ?? errors.lines?.root?.message;
  const optionsLine = optionsIndex === null ? undefined : fields[optionsIndex];

  return (
    <>
      <Row wrap justify="space-between">
        <Text role="heading" variant="label" tone="secondary">
          {t('recipes.editor.ingredients')}
        </Text>
        {hasLines && (
          <ChipGroup
            layout="wrap"
            accessibilityLabel={t('recipes.editor.weightUnit')}
            options={[small, large].map((value) => ({ value, label: formatter.unitLabels[value] }))}
            value={weightUnit}
            onChange={changeWeightUnit}
          />
        )}
      </Row>
      {hasLines && (
        <FlourWeightProvider control={control}>
          <ListGroup>
            {fields.map((line, index) => (
              <LineRow
                key={line.fieldKey}
                control={control}
                line={line}
                index={index}
                weightUnit={weightUnit}
                onNext={
                  index < fields.length - 1
                    ? () => setFocus(`lines.${index + 1}.weightText`)
                    : undefined
                }
                onPressOptions={() => setOptionsIndex(index)}
              />
            ))}
          </ListGroup>
        </FlourWeightProvider>
      )}
      {hasLines && !fields.some((line) => line.isFlour) && (
        <Notice tone="warning" message={t('recipes.noFlour')} />
      )}
      <Field
        hint={hasLines ? undefined : t('recipes.editor.noLinesHint')}
        error={hasLines ? undefined : noLinesError}
      >
        <Button
          variant="dashed"
          icon={Plus}
          label={t('recipes.editor.addIngredients')}
          onPress={() => onChangePickerOpen(true)}
        />
      </Field>
      {isPickerOpen && (
        <MultiIngredientPicker
          existingLines={fields}
          onPick={addLines}
          onClose={() => onChangePickerOpen(false)}
        />
      )}
      {optionsIndex !== null && optionsLine && (
        <LineOptionsSheet
          line={optionsLine}
          index={optionsIndex}
          lineCount={fields.length}
          onChange={(changes) =>
            lines.update(optionsIndex, { ...getValues(`lines.${optionsIndex}`), ...changes })
          }
          onMove={(toIndex) => moveLine(optionsIndex, toIndex)}
          onRemove={() => removeLine(optionsIndex)}
          onClose={() => setOptionsIndex(null)}
        />
      )}
    </>
  );
}
