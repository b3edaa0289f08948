import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';

import { usePrices } from '@/hooks/usePrices';
import { useTranslation } from '@/i18n/useTranslation';
import type { RecipeContent } from '@/lib/recipe';
import { IconButton } from '@/ui/IconButton';

import { PrintSheet } from './PrintSheet';
import { createRecipeDocument } from './recipeDocument';

interface PrintRecipeButtonProps {
  /** Null disables the button, for example while a scale target is invalid. */
  recipe: RecipeContent | null;
  /** The factor by which `recipe` has already been scaled. */
  scaleFactor?: number;
}

/** A footer button that opens the print and share sheet. */
export function PrintRecipeButton({ recipe, scaleFactor }: PrintRecipeButtonProps): ReactNode {
  const { t } = useTranslation();
  const prices = usePrices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        size="large"
        icon={Printer}
        label={t('print.title')}
        disabled={!recipe}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && recipe && (
        <PrintSheet
          subtitle={recipe.name}
          createDocument={(context, includeCosts) =>
            createRecipeDocument(recipe, context, {
              scaleFactor,
              pricesByKey: includeCosts ? prices : undefined,
            })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
