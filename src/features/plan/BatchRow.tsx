import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useEstimateTexts } from '@/features/estimates/useEstimateTexts';
import { openWeighing } from '@/features/weighing/openWeighing';
import { useFormatter } from '@/hooks/useFormatter';
import { useReferenceData } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import type { BatchGroup } from '@/lib/batchSplit';
import { useUserRuntime } from '@/runtime/hooks';
import { createBatchKey } from '@/state/planStore';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

import { formatPieces } from './planTexts';
import { usePlanState } from './usePlan';

const STATUS_ICON_PROPS = {
  waiting: { icon: CircleDashed, tone: 'secondary' },
  started: { icon: CircleEllipsis, tone: 'warning' },
  weighed: { icon: CircleCheck, tone: 'success' },
} as const;

interface BatchRowProps {
  recipeId: string;
  batch: BatchGroup;
  index: number;
  /** Called before the weighing view opens. */
  onOpen?: () => void;
}

export function BatchRow({ recipeId, batch, index, onOpen }: BatchRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { runNumber, weighedBatchKeys } = usePlanState();
  const dose = useEstimateTexts().describeDose(batch.recipe, useReferenceData().data);
  const pieceCount = batch.recipe.yieldCount;
  const batchKey = createBatchKey(runNumber, recipeId, index, pieceCount);
  const isStarted = useStore(useUserRuntime().weighing.state, ({ batches }) =>
    batches.some((progress) => progress.batchKey === batchKey),
  );
  const unweighedStatus = isStarted ? 'started' : 'waiting';
  const status = weighedBatchKeys.includes(batchKey) ? 'weighed' : unweighedStatus;

  const summary = `${formatPieces(pieceCount, t, formatter)} · ${t(`plan.status.${status}`)}`;
  return (
    <ListRow
      testID="plan-batch"
      leading={<Icon {...STATUS_ICON_PROPS[status]} />}
      title={t('plan.batch', { number: formatter.formatNumber(index + 1) })}
      subtitle={dose ? `${summary}\n+ ${dose.name} ${dose.weight}` : summary}
      value={formatter.formatWeight(batch.weightG)}
      valueTone="primary"
      onPress={() => {
        onOpen?.();
        openWeighing({ recipeId, factor: batch.factor, batchKey });
      }}
    />
  );
}
