import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorCollection } from '@/api/editor';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { Screen } from '@/ui/Screen';

import { isEditorCollection } from '../collections/definitions';
import { NEW_RECORD_ID } from '../collections/types';
import { RecordsPlaceholder } from '../RecordsPlaceholder';
import { useRecords } from '../useRecords';
import { RecordForm } from './RecordForm';

export function RecordScreen(): ReactNode {
  const { collection, id } = useLocalSearchParams<{ collection: string; id: string }>();
  if (!isEditorCollection(collection)) return <NotFoundScreen />;
  if (id === NEW_RECORD_ID) return <RecordForm collection={collection} />;
  return <ExistingRecord collection={collection} id={id} />;
}

function ExistingRecord({
  collection,
  id,
}: {
  collection: EditorCollection;
  id: string;
}): ReactNode {
  const { t } = useTranslation();
  const query = useRecords(collection);
  const record = query.data?.find((candidate) => candidate.id === id);

  if (record) {
    return (
      <RecordForm
        key={id}
        collection={collection}
        record={record}
        reloadRecord={() => query.refetch({ throwOnError: true })}
      />
    );
  }
  if (query.isSuccess && !query.isFetching) return <NotFoundScreen />;
  return (
    <Screen title={t(`editor.collections.${collection}.title`)}>
      <RecordsPlaceholder query={query} />
    </Screen>
  );
}
