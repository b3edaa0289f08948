import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { EditorCollection } from '@/api/editor';
import { QueryPlaceholder } from '@/features/reference/QueryPlaceholder';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useTranslation } from '@/i18n/useTranslation';
import { useServices, useUserRuntime } from '@/runtime/hooks';
import { Screen } from '@/ui/Screen';

import { isEditorCollection } from '../collections/definitions';
import { NEW_RECORD_ID } from '../collections/types';
import { useRecords } from '../useRecords';
import { getRecordDraftKey, type RecordDraft } from './recordDraft';
import { RecordForm } from './RecordForm';

export function RecordScreen(): ReactNode {
  const { collection, id } = useLocalSearchParams<{ collection: string; id: string }>();
  if (!isEditorCollection(collection)) return <NotFoundScreen />;
  return <RecordLoader key={id} collection={collection} routeId={id} />;
}

interface RecordLoaderProps {
  collection: EditorCollection;
  routeId: string;
}

function RecordLoader({ collection, routeId }: RecordLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { editorDrafts } = useUserRuntime();
  const draftKey = getRecordDraftKey(collection, routeId);
  const [draft] = useState(() => editorDrafts.getDraft<RecordDraft>(draftKey));
  const isNew = routeId === NEW_RECORD_ID;
  // One id for the form's lifetime, so that a save after a lost response finds the same record.
  const [recordId] = useState(() => draft?.recordId ?? (isNew ? createId() : routeId));
  const query = useRecords(collection);
  const record = query.data?.find((candidate) => candidate.id === recordId);

  if (record || isNew) {
    return (
      <RecordForm
        collection={collection}
        recordId={recordId}
        record={record}
        draftKey={draftKey}
        restoredDraft={draft}
        reloadRecord={() => query.refetch({ throwOnError: true })}
      />
    );
  }
  if (query.isSuccess && !query.isFetching) return <NotFoundScreen />;
  return (
    <Screen title={t(`editor.collections.${collection}.title`)}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
