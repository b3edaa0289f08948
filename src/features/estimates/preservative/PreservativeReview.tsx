import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useReferenceData } from '@/hooks/useReferenceData';
import type { Recipe } from '@/lib/recipe';

import { PreservativeSheet } from './PreservativeSheet';
import { PreservativeWarning } from './PreservativeWarning';

/** The over-limit flag of the recipe detail, which opens the Preservative sheet. */
export function PreservativeReview({ recipe }: { recipe: Recipe }): ReactNode {
  const { data } = useReferenceData();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PreservativeWarning
        recipe={recipe}
        onReview={() => setIsSheetOpen(true)}
        onEditRecipe={() => router.push(`/recipes/${recipe.id}/edit`)}
      />
      {isSheetOpen && data && (
        <PreservativeSheet recipe={recipe} data={data} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
