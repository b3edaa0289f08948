import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { NumberSheet } from '@/features/forms/NumberSheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecipe } from '@/hooks/useRecipes';
import { useTrySave } from '@/hooks/useTrySave';
import { useTranslation } from '@/i18n/useTranslation';
import { PLAN_LIMITS, type PlanEntry } from '@/lib/productionPlan';
import { useUserRuntime } from '@/runtime/hooks';
import { IconButton } from '@/ui/IconButton';
import { useToast } from '@/ui/useToast';

import { usePlanState } from './usePlan';

const PIECE_COUNT_RULES = { max: PLAN_LIMITS.pieceCount, isInteger: true };

interface PieceCountSheetProps {
  recipeId: string;
  onSaved?: () => void;
  onClose: () => void;
}

/** Adds a recipe to the plan, or changes or removes its entry. */
export function PieceCountSheet({ recipeId, onSaved, onClose }: PieceCountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatNumberInput } = useFormatter();
  const { plan } = useUserRuntime();
  const { entries } = usePlanState();
  const recipe = useRecipe(recipeId);
  const trySave = useTrySave();
  const showToast = useToast();
  if (!recipe) return null;

  const { name, yieldCount } = recipe;
  const entry = entries.find((other) => other.recipeId === recipeId);

  function saveEntry(pieceCount: number): void {
    if (!entry && entries.length >= PLAN_LIMITS.entryCount) {
      const message = t('plan.full', { recipeCount: formatNumber(PLAN_LIMITS.entryCount) });
      return showToast({ tone: 'danger', message });
    }
    const newEntry = { recipeId, name, pieceCount };
    if (!trySave(() => (entry ? plan.saveEntry(newEntry) : plan.addEntry(newEntry)))) return;
    onClose();
    onSaved?.();
  }

  function removeEntry(removedEntry: PlanEntry): void {
    if (!trySave(() => plan.removeEntry(recipeId))) return;
    onClose();
    showToast({
      message: t('plan.removed', { name }),
      action: {
        label: t('common.undo'),
        onPress: () => trySave(() => plan.saveEntry(removedEntry)),
      },
    });
  }

  return (
    <NumberSheet
      title={name}
      label={t('plan.pieceCount')}
      unit={t('common.unit.piece')}
      hint={t('plan.recipeYield', { pieceCount: formatNumber(yieldCount) })}
      initialText={formatNumberInput(entry?.pieceCount ?? yieldCount)}
      rules={PIECE_COUNT_RULES}
      footerAction={
        entry && (
          <IconButton
            size="large"
            icon={Trash}
            label={t('plan.remove')}
            onPress={() => removeEntry(entry)}
          />
        )
      }
      onSubmit={saveEntry}
      onClose={onClose}
    />
  );
}
