import type { EditorCollection, EditorRecord } from '@/api/editor';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { useSettings } from '@/runtime/hooks';

import { getDefinition } from './collections/definitions';
import type { RecordSummary } from './collections/types';

export function useSummarize(
  collection: EditorCollection,
): (record: EditorRecord) => RecordSummary {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { language } = useSettings();
  return (record) => getDefinition(collection).summarize(record, { t, formatter, language });
}
