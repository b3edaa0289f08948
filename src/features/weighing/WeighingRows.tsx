import ListChecks from 'lucide-react-native/icons/list-checks';
import { Fragment, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { FACTOR_DECIMALS } from '@/lib/scaling';
import { useUserRuntime } from '@/runtime/hooks';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';

import { openWeighing } from './openWeighing';

/** A row for the recipe as saved, and one for each scaled batch that is partly weighed. */
export function WeighingRows({ recipeId }: { recipeId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { batches } = useStore(useUserRuntime().weighing.state);
  const startedBatches = batches.filter(
    (batch) => batch.recipeId === recipeId && batch.batchKey === undefined,
  );
  const isUnscaledStarted = startedBatches.some(({ factor }) => factor === 1);
  const scaledBatches = startedBatches.filter(({ factor }) => factor !== 1);

  return (
    <>
      <ListRow
        icon={ListChecks}
        title={t('weighing.title')}
        subtitle={t(isUnscaledStarted ? 'weighing.resume' : 'weighing.summary')}
        onPress={() => openWeighing({ recipeId, factor: 1 })}
      />
      {scaledBatches.map(({ factor, pieceCount }) => (
        <Fragment key={factor}>
          <Divider />
          <ListRow
            icon={ListChecks}
            title={t('weighing.scaledTitle', { factor: formatNumber(factor, FACTOR_DECIMALS) })}
            subtitle={t('weighing.resume')}
            onPress={() => openWeighing({ recipeId, factor, pieceCount })}
          />
        </Fragment>
      ))}
    </>
  );
}
