import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useProgressiveList } from '@/hooks/useProgressiveList';
import { useIngredients } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { RECIPE_LIMITS } from '@/lib/recipe';
import { SYSTEM_UNITS } from '@/lib/units';
import { useServices, useSettings } from '@/runtime/hooks';
import { Button } from '@/ui/Button';
import { ChipGroup, type ChipOption } from '@/ui/ChipGroup';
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
import { FlourPercentNotice, PercentBaseFields } from './PercentBaseFields';
import { convertRemovedLine } from './percentView';
import type { RecipeForm } from './recipeForm';
import { type EntryUnit, useEntryUnit } from './useEntryUnit';

/** Fills a tall phone's screen. */
const INITIAL_ROW_COUNT = 10;

interface LineEditorProps {
  form: RecipeForm;
  isPickerOpen: boolean;
  onChangePickerOpen: (isOpen: boolean) => void;
}

export function LineEditor({ form, isPickerOpen, onChangePickerOpen }: LineEditorProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setFocus } = form;
  const { createId } = useServices();
  const { small, large } = SYSTEM_UNITS[useSettings().unitSystem];
  const formatter = useFormatter();
  const { byId } = useIngredients();
  const getNames = useIngredientNames();
  const showToast = useToast();
  const lines = useFieldArray({ control, name: 'lines', keyName: 'fieldKey' });
  const weightUnit = useWatch({ control, name: 'weightUnit' });
  const { errors } = useFormState({ control, name: 'lines', exact: true });
  const [autoFocusLineId, setAutoFocusLineId] = useState<string>();
  const [optionsIndex, setOptionsIndex] = useState<number | null>(null);
  const { entryUnit, setEntryUnit, setBasis } = useEntryUnit(form, lines.replace);
  const isPercentView = entryUnit === 'percent';
  const textName = isPercentView ? 'percentText' : 'weightText';
  const { fields } = lines;
  const mountedFields = useProgressiveList(fields, INITIAL_ROW_COUNT);

  function addLines(ingredients: PickedIngredient[]): void {
    const addedLines = ingredients.map((ingredient) => ({
      ...ingredient,
      id: createId(),
      weightText: '',
      [textName]: '',
    }));
    // Android runs a focus command before it attaches the new input, and then shows no keyboard.
    lines.append(addedLines, { shouldFocus: false });
    setAutoFocusLineId(addedLines[0]?.id);
  }

  function removeLine(index: number): void {
    const line = getValues(`lines.${index}`);
    lines.remove(index);
    const remainingValues = getValues();
    setOptionsIndex(null);

    function restoreLine(): void {
      const values = getValues();
      if (values.lines.length >= RECIPE_LIMITS.lineCount) return;
      const restoredLine = convertRemovedLine(line, remainingValues, values, formatter, byId);
      lines.insert(index, restoredLine, { shouldFocus: false });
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

  const unitOptions: ChipOption<EntryUnit>[] = [
    ...[small, large].map((value) => ({ value, label: formatter.unitLabels[value] })),
    { value: 'percent', label: '%' },
  ];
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
            options={unitOptions}
            value={entryUnit}
            onChange={setEntryUnit}
          />
        )}
      </Row>
      {hasLines && isPercentView && <PercentBaseFields form={form} onChangeBasis={setBasis} />}
      {hasLines && (
        <FlourWeightProvider control={control}>
          <ListGroup>
            {mountedFields.map((line, index) => (
              <LineRow
                key={`${line.fieldKey}:${textName}`}
                control={control}
                line={line}
                index={index}
                weightUnit={weightUnit}
                textName={textName}
                autoFocus={line.id === autoFocusLineId}
                onFocus={() => setAutoFocusLineId(undefined)}
                onNext={
                  index < fields.length - 1
                    ? () => setFocus(`lines.${index + 1}.${textName}`)
                    : undefined
                }
                onPressOptions={() => setOptionsIndex(index)}
              />
            ))}
          </ListGroup>
        </FlourWeightProvider>
      )}
      {isPercentView && <FlourPercentNotice control={control} />}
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
