import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useTranslation } from '@/i18n/useTranslation';
import type { IngredientRef } from '@/lib/ingredient';
import { ADJUSTMENT_KINDS, getIngredientKind } from '@/lib/reformulation';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

interface AddIngredientButtonProps {
  ingredients: readonly IngredientRef[];
  onAdd: (ingredient: IngredientRef) => void;
}

export function AddIngredientButton({ ingredients, onAdd }: AddIngredientButtonProps): ReactNode {
  const { t } = useTranslation();
  const getNames = useIngredientNames();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (ingredients.length === 0) return null;

  const label = t('reformulate.addIngredient');
  const groups = ADJUSTMENT_KINDS.map((kind) => ({
    kind,
    members: ingredients.filter((ingredient) => getIngredientKind(ingredient) === kind),
  })).filter(({ members }) => members.length > 0);

  function renderIngredient(ingredient: IngredientRef): ReactNode {
    const { name, secondaryName } = getNames({ ingredientRefId: ingredient.id });
    return (
      <ListRow
        key={ingredient.id}
        title={name}
        subtitle={secondaryName}
        onPress={() => {
          setIsSheetOpen(false);
          onAdd(ingredient);
        }}
      />
    );
  }

  return (
    <>
      <Button variant="dashed" icon={Plus} label={label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet visible height="full" title={label} onClose={() => setIsSheetOpen(false)}>
          {groups.map(({ kind, members }) => (
            <ListGroup key={kind} title={t(`reformulate.kind.${kind}`)}>
              {members.map(renderIngredient)}
            </ListGroup>
          ))}
        </Sheet>
      )}
    </>
  );
}
