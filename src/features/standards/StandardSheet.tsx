import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import type { StandardEntry } from '@/lib/referenceData';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { ResultCard } from '@/ui/ResultCard';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { translateCitation } from './translateCitation';
import { useEntryTexts } from './useEntryTexts';

interface StandardSheetProps {
  entry: StandardEntry;
  onClose: () => void;
}

export function StandardSheet({ entry, onClose }: StandardSheetProps): ReactNode {
  const { t } = useTranslation();
  const { category, insNumbers, maxUse, maxUseGPerKg, maxUsePpm, basis, note } =
    useEntryTexts(entry);

  return (
    <Sheet visible title={entry.additive} subtitle={insNumbers} onClose={onClose}>
      {entry.status === 'limit' && (
        <ResultCard label={t('standards.maxUse')} value={maxUseGPerKg} unit="g/kg">
          <Text variant="note">{[maxUsePpm, basis].filter(Boolean).join(' · ')}</Text>
        </ResultCard>
      )}
      {entry.status === 'gmp' && (
        <Notice tone="success" title={maxUse} message={t('standards.gmpNote')} />
      )}
      {entry.status === 'not_permitted' && (
        <Notice tone="danger" title={maxUse} message={category} />
      )}
      <ListGroup>
        <ListRow
          title={t('standards.category')}
          subtitle={`${entry.foodCategoryCode} ${category}`}
        />
        {note && <ListRow title={t('standards.note')} subtitle={note} />}
        <ListRow
          title={t('standards.version')}
          subtitle={`${entry.standard}, ${translateCitation(entry.sourceVersion, t)}`}
        />
        <ListRow title={t('standards.source')} subtitle={translateCitation(entry.source, t)} />
      </ListGroup>
      <Text variant="caption" tone="secondary">
        {t('standards.disclaimer')}
      </Text>
    </Sheet>
  );
}
