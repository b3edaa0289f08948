import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { ListRow } from '@/ui/ListRow';

import { PieceCountSheet } from './PieceCountSheet';
import { formatPieces } from './planTexts';
import { usePlanState } from './usePlan';

/** The recipe detail's row that adds the recipe to the plan and then opens the plan. */
export function PlanRow({ recipeId }: { recipeId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const entry = usePlanState().entries.find((other) => other.recipeId === recipeId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        testID="plan-row"
        icon={CalendarCheck}
        title={t(entry ? 'plan.inPlan' : 'plan.addToPlan')}
        value={entry && formatPieces(entry.pieceCount, t, formatter)}
        onPress={() => (entry ? router.push('/plan') : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <PieceCountSheet
          recipeId={recipeId}
          onSaved={() => router.push('/plan')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
