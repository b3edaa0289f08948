import { type ReactNode, useState } from 'react';

import { useIngredientNames } from '@/hooks/useIngredientNames';
import { ListRow } from '@/ui/ListRow';

import type { IngredientChoice, PickedIngredient } from './ingredientChoices';
import { IngredientListSheet } from './IngredientListSheet';

interface IngredientPickerProps {
  title: string;
  /** Hides custom ingredients, and the button that creates one. */
  isReferenceOnly?: boolean;
  /** Called after `onClose`. */
  onPick: (ingredient: PickedIngredient) => void;
  onClose: () => void;
}

/** A sheet for choosing one ingredient. It is open for as long as it is mounted. */
export function IngredientPicker({
  title,
  isReferenceOnly,
  onPick,
  onClose,
}: IngredientPickerProps): ReactNode {
  const getNames = useIngredientNames();
  const [query, setQuery] = useState('');

  function pickChoice(choice: IngredientChoice): void {
    onClose();
    onPick(choice.ingredient);
  }

  function renderChoice(choice: IngredientChoice): ReactNode {
    const { name, secondaryName } = getNames(choice.ingredient);
    return (
      <ListRow
        title={name}
        subtitle={secondaryName}
        accessibilityLabel={name}
        onPress={() => pickChoice(choice)}
      />
    );
  }

  return (
    <IngredientListSheet
      title={title}
      query={query}
      onChangeQuery={setQuery}
      renderChoice={renderChoice}
      onCreateCustom={isReferenceOnly ? undefined : pickChoice}
      onClose={onClose}
    />
  );
}
