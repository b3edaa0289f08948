import type { EditorCollection, EditorRecord } from '@/api/editor';

import type { FormValues } from './formValues';

export interface RecordDraft {
  /** A new record keeps its generated id, so that a repeated create stores no second record. */
  recordId: string;
  /** The version that `values` were typed over; absent for a new record. */
  baseRecord?: EditorRecord;
  values: FormValues;
}

/** `routeId` is a record's id or `NEW_RECORD_ID`. */
export function getRecordDraftKey(collection: EditorCollection, routeId: string): string {
  return `${collection}/${routeId}`;
}
