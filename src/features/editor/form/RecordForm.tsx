import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { describeApiError } from '@/api/apiError';
import type { EditorCollection, EditorRecord } from '@/api/editor';
import { createFormResolver } from '@/hooks/fieldSchemas';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useToast } from '@/ui/useToast';

import { getDefinition } from '../collections/definitions';
import type { FieldSpec } from '../collections/types';
import { useDraftGuard } from '../useDraftGuard';
import { useSaveRecord } from '../useRecords';
import { useSummarize } from '../useSummarize';
import { ArchiveButton } from './ArchiveButton';
import { createFormSchema } from './formSchema';
import {
  isSameValue,
  mergeValues,
  toFormValues,
  toRequestBody,
  type FormValues,
  type ParsedValues,
} from './formValues';
import type { RecordDraft } from './recordDraft';
import { RecordField } from './RecordField';
import { StaleEditSheet } from './StaleEditSheet';

const TYPED_KINDS: FieldSpec['kind'][] = ['text', 'textList', 'phone', 'number', 'markdown'];

interface RecordFormProps {
  collection: EditorCollection;
  recordId: string;
  /** The latest known version; absent for a new record. A change to it never resets the form. */
  record?: EditorRecord;
  draftKey: string;
  restoredDraft?: RecordDraft;
  reloadRecord: () => Promise<unknown>;
}

export function RecordForm({
  collection,
  recordId,
  record,
  draftKey,
  restoredDraft,
  reloadRecord,
}: RecordFormProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fieldSchemas = useFieldSchemas();
  const summarize = useSummarize(collection);
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const { fieldGroups } = getDefinition(collection);
  const fields = fieldGroups.flat();

  const [baseRecord, setBaseRecord] = useState(restoredDraft ? restoredDraft.baseRecord : record);
  const [isStale, setIsStale] = useState(false);
  const baseValues = toFormValues(fields, baseRecord, formatter);
  const latestValues = toFormValues(fields, record, formatter);
  const saveRecord = useSaveRecord(collection, recordId, baseRecord?.version);
  const form = useForm<FormValues, unknown, ParsedValues>({
    defaultValues: { ...baseValues, ...restoredDraft?.values },
    resolver: createFormResolver<FormValues, ParsedValues>(
      createFormSchema(fields, t, fieldSchemas),
    ),
  });
  const { isSubmitting } = useFormState({ control: form.control });
  const typedValues = useWatch({ control: form.control }) as FormValues;
  const hasChanges = fields.some(({ name }) => !isSameValue(typedValues[name], baseValues[name]));
  const draft: RecordDraft = { recordId, baseRecord, values: typedValues };
  const allowLeave = useDraftGuard(draftKey, hasChanges ? draft : undefined);

  const showError = (message: string): void => showToast({ message, tone: 'danger' });

  async function handleSaveError(error: unknown): Promise<void> {
    const { code, details } = describeApiError(error);
    if (code === 'stale_version') {
      await reloadRecord();
      setIsStale(true);
      return;
    }
    const refusedNames = Object.keys(details?.json ?? {});
    for (const field of fields.filter(({ name }) => refusedNames.includes(name))) {
      const message = t(`editor.validation.${field.kind === 'phone' ? 'phone' : 'refused'}`);
      form.setError(field.name, { message }, { shouldFocus: true });
    }
    showError(getErrorMessage(error));
  }

  async function submitValues(values: ParsedValues): Promise<void> {
    await saveRecord.mutateAsync(toRequestBody(fields, values));
    showToast({ message: t('common.saved') });
    allowLeave();
    router.dismissTo(`/editor/${collection}`);
  }

  const submitForm = form.handleSubmit(
    (values) =>
      submitValues(values)
        .catch(handleSaveError)
        .catch((reloadError) => showError(getErrorMessage(reloadError))),
    () => showError(t('editor.form.hasErrors')),
  );

  function continueFromLatest(values: FormValues): void {
    setBaseRecord(record);
    setIsStale(false);
    form.reset(values);
  }

  function createNextHandler(field: FieldSpec): (() => void) | undefined {
    const nextField = fields[fields.indexOf(field) + 1];
    if (!nextField || !TYPED_KINDS.includes(nextField.kind)) return undefined;
    return () => form.setFocus(nextField.name);
  }

  return (
    <Screen
      eyebrow={record && t(`editor.collections.${collection}.title`)}
      title={record ? summarize(record).title : t(`editor.collections.${collection}.create`)}
      actions={record && <ArchiveButton collection={collection} record={record} />}
      footer={<Button flex label={t('common.save')} loading={isSubmitting} onPress={submitForm} />}
    >
      {restoredDraft && hasChanges && <Notice message={t('editor.form.draftRestored')} />}
      {record?.archivedAt ? <Notice tone="warning" message={t('editor.archive.notice')} /> : null}
      {fieldGroups.map((group) => (
        <Card key={group[0]?.name} gap="md">
          {group.map((field) => (
            <RecordField
              key={field.name}
              field={field}
              control={form.control}
              onNext={createNextHandler(field)}
            />
          ))}
        </Card>
      ))}
      <StaleEditSheet
        visible={isStale}
        fields={fields}
        baseValues={baseValues}
        latestValues={latestValues}
        onKeepTyped={() =>
          continueFromLatest(mergeValues(baseValues, form.getValues(), latestValues))
        }
        onUseLatest={() => continueFromLatest(latestValues)}
        onClose={() => setIsStale(false)}
      />
    </Screen>
  );
}
