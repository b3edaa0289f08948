import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { NumberSheet } from '@/features/forms/NumberSheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useTrySave } from '@/hooks/useTrySave';
import { useTranslation } from '@/i18n/useTranslation';
import { PLAN_LIMITS } from '@/lib/productionPlan';
import { roundUp } from '@/lib/rounding';
import { convertFromGrams, convertToGrams, SYSTEM_UNITS } from '@/lib/units';
import { useSettings, useUserRuntime } from '@/runtime/hooks';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';

import { usePlanState } from './usePlan';

export function CapacityRow(): ReactNode {
  const { t } = useTranslation();
  const { formatWeight, formatWeightInput, unitLabels } = useFormatter();
  const { plan } = useUserRuntime();
  const { capacityG } = usePlanState();
  const trySave = useTrySave();
  const unit = SYSTEM_UNITS[useSettings().unitSystem].large;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function saveCapacity(newCapacityG: number | null): void {
    if (trySave(() => plan.setCapacity(newCapacityG))) setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        testID="mixer-capacity"
        icon={CookingPot}
        title={t('plan.capacity.title')}
        value={capacityG === null ? t('estimates.notSet') : formatWeight(capacityG, unit)}
        valueTone={capacityG === null ? 'secondary' : 'info'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NumberSheet
          title={t('plan.capacity.title')}
          label={t('plan.capacity.label')}
          hint={t('plan.capacity.hint')}
          unit={unitLabels[unit]}
          initialText={capacityG === null ? '' : formatWeightInput(capacityG, unit)}
          rules={{
            min: roundUp(convertFromGrams(PLAN_LIMITS.minCapacityG, unit), 2),
            max: convertFromGrams(PLAN_LIMITS.maxCapacityG, unit),
          }}
          footerAction={
            capacityG !== null && (
              <IconButton
                size="large"
                icon={Trash}
                label={t('plan.capacity.remove')}
                onPress={() => saveCapacity(null)}
              />
            )
          }
          onSubmit={(amount) => saveCapacity(convertToGrams(amount, unit))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
