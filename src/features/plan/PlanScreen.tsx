import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';

import { PrintSheet } from '@/features/print/PrintSheet';
import { ReferenceDataNotice } from '@/features/reference/ReferenceDataNotice';
import { useRecipeSummaries } from '@/hooks/useRecipes';
import { useReferenceData } from '@/hooks/useReferenceData';
import { useTrySave } from '@/hooks/useTrySave';
import { useTranslation } from '@/i18n/useTranslation';
import type { PlanEntry } from '@/lib/productionPlan';
import { useUserRuntime } from '@/runtime/hooks';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { BatchesTab } from './BatchesTab';
import { PieceCountSheet } from './PieceCountSheet';
import { createPlanDocument } from './planDocument';
import { PlanMenu } from './PlanMenu';
import { RecipePickerSheet } from './RecipePickerSheet';
import { ShoppingTab } from './ShoppingTab';
import { usePlan } from './usePlan';

const TABS = ['batches', 'shopping'] as const;

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const { data, status, retry } = useReferenceData();
  const plan = usePlan(data);
  const [tab, setTab] = useState<(typeof TABS)[number]>('batches');
  const [openSheet, setOpenSheet] = useState<'picker' | 'print' | null>(null);
  const [editedRecipeId, setEditedRecipeId] = useState<string | null>(null);

  if (!plan) {
    return (
      <Screen title={t('plan.title')}>
        <ReferenceDataNotice status={status} retry={retry} />
      </Screen>
    );
  }

  const hasBatches = plan.recipes.length > 0;
  const openPicker = (): void => setOpenSheet('picker');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      title={t('plan.title')}
      actions={hasBatches && <PlanMenu />}
      toolbar={
        hasBatches && (
          <ChipGroup
            layout="segmented"
            accessibilityLabel={t('plan.title')}
            options={TABS.map((value) => ({ value, label: t(`plan.tab.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        )
      }
      footer={
        hasBatches && (
          <Button icon={Printer} label={t('print.title')} onPress={() => setOpenSheet('print')} />
        )
      }
    >
      {plan.deletedEntries.map((entry) => (
        <DeletedEntryNotice key={entry.recipeId} entry={entry} />
      ))}
      {!hasBatches && <EmptyPlan onAddRecipe={openPicker} />}
      {hasBatches && tab === 'batches' && (
        <BatchesTab plan={plan} onAddRecipe={openPicker} onEditRecipe={setEditedRecipeId} />
      )}
      {hasBatches && tab === 'shopping' && <ShoppingTab plan={plan} />}
      {openSheet === 'picker' && (
        <RecipePickerSheet onPick={setEditedRecipeId} onClose={closeSheet} />
      )}
      {editedRecipeId !== null && (
        <PieceCountSheet recipeId={editedRecipeId} onClose={() => setEditedRecipeId(null)} />
      )}
      {openSheet === 'print' && (
        <PrintSheet
          subtitle={t('plan.title')}
          createDocument={(context, includeCosts) =>
            createPlanDocument(plan, context, includeCosts)
          }
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

function EmptyPlan({ onAddRecipe }: { onAddRecipe: () => void }): ReactNode {
  const { t } = useTranslation();
  const hasRecipes = useRecipeSummaries().length > 0;
  const action = hasRecipes
    ? { label: t('plan.addRecipe'), onPress: onAddRecipe }
    : { label: t('recipes.list.create'), onPress: () => router.push('/recipes/new') };

  return (
    <EmptyState
      variant="hero"
      title={t('plan.emptyTitle')}
      message={t(hasRecipes ? 'plan.emptyMessage' : 'plan.noRecipesMessage')}
      action={{ ...action, icon: Plus }}
    />
  );
}

function DeletedEntryNotice({ entry }: { entry: PlanEntry }): ReactNode {
  const { t } = useTranslation();
  const { plan } = useUserRuntime();
  const trySave = useTrySave();

  return (
    <Notice
      tone="warning"
      message={t('plan.deletedRecipe', { name: entry.name })}
      action={{
        label: t('plan.remove'),
        onPress: () => trySave(() => plan.removeEntry(entry.recipeId)),
      }}
    />
  );
}
