import { type ReactNode, useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useTranslation } from '@/i18n/useTranslation';
import { getIngredientKey } from '@/lib/ingredientKey';
import { RECIPE_LIMITS } from '@/lib/recipe';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/useToast';

import type { IngredientChoice, PickedIngredient } from './ingredientChoices';
import { IngredientListSheet } from './IngredientListSheet';

interface MultiIngredientPickerProps {
  /** The recipe's lines. An ingredient may be added again, for a second stage of the dough. */
  existingLines: readonly PickedIngredient[];
  /** Called after `onClose`, with the ingredients in the order of selection. */
  onPick: (ingredients: PickedIngredient[]) => void;
  onClose: () => void;
}

/** A sheet for adding several lines to a recipe. It is open for as long as it is mounted. */
export function MultiIngredientPicker({
  existingLines,
  onPick,
  onClose,
}: MultiIngredientPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const getNames = useIngredientNames();
  const showToast = useToast();
  const [query, setQuery] = useState('');
  const [selectedChoices, setSelectedChoices] = useState<IngredientChoice[]>([]);
  const [createdChoices, setCreatedChoices] = useState<IngredientChoice[]>([]);
  const existingKeys = new Set(existingLines.map(getIngredientKey));

  function selectChoice(choice: IngredientChoice): void {
    if (existingLines.length + selectedChoices.length >= RECIPE_LIMITS.lineCount) {
      const max = formatNumber(RECIPE_LIMITS.lineCount);
      showToast({ tone: 'danger', message: t('recipes.editor.lineLimit', { max }) });
      return;
    }
    setSelectedChoices([...selectedChoices, choice]);
    // The next name can then be typed without another tap.
    setQuery('');
  }

  function deselectChoice(choice: IngredientChoice): void {
    setSelectedChoices(selectedChoices.filter(({ key }) => key !== choice.key));
  }

  function addCustomChoice(choice: IngredientChoice): void {
    setCreatedChoices([choice, ...createdChoices]);
    selectChoice(choice);
  }

  function confirmSelection(): void {
    onClose();
    onPick(selectedChoices.map((choice) => choice.ingredient));
  }

  function renderChoice(choice: IngredientChoice): ReactNode {
    const { name, secondaryName } = getNames(choice.ingredient);
    const isCustom = choice.ingredient.customName !== undefined;
    return (
      <CheckboxRow
        title={name}
        subtitle={isCustom ? t('recipes.picker.custom') : secondaryName}
        trailing={
          existingKeys.has(choice.key) && <Badge label={t('recipes.picker.alreadyAdded')} />
        }
        value={selectedChoices.some(({ key }) => key === choice.key)}
        onChange={(isSelected) => (isSelected ? selectChoice(choice) : deselectChoice(choice))}
      />
    );
  }

  const footer = selectedChoices.length > 0 && (
    <>
      <Text variant="note" tone="secondary" numberOfLines={1} ellipsizeMode="head">
        {selectedChoices.map((choice) => getNames(choice.ingredient).name).join(' · ')}
      </Text>
      <Button
        label={t('recipes.picker.addSelected', {
          selectedCount: formatNumber(selectedChoices.length),
        })}
        testID="confirm-ingredients"
        onPress={confirmSelection}
      />
    </>
  );

  return (
    <IngredientListSheet
      title={t('recipes.picker.title')}
      query={query}
      onChangeQuery={setQuery}
      unsavedChoices={createdChoices}
      renderChoice={renderChoice}
      onCreateCustom={addCustomChoice}
      footer={footer}
      isDirty={selectedChoices.length > 0}
      onClose={onClose}
    />
  );
}
