import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './types';

/** The record type of each editable collection, by its path under `/editor`. */
export interface EditorRecords {
  chapters: ApiSchemas['EditorChapter'];
  guide: ApiSchemas['GuidePage'];
  ingredients: ApiSchemas['Ingredient'];
  standards: ApiSchemas['StandardEntry'];
  'shelf-life-rules': ApiSchemas['ShelfLifeRule'];
  suppliers: ApiSchemas['Supplier'];
}
export type EditorCollection = keyof EditorRecords;
export type EditorRecord = EditorRecords[EditorCollection];

const UPLOAD_TIMEOUT_MS = 120_000;

export async function fetchRecords(
  api: AxiosInstance,
  collection: EditorCollection,
): Promise<EditorRecord[]> {
  return (await api.get<EditorRecord[]>(`/editor/${collection}`)).data;
}

/** Creates a record without `base`. With it, fails with `stale_version` if `base` is outdated. */
export async function saveRecord(
  api: AxiosInstance,
  collection: EditorCollection,
  values: Record<string, unknown>,
  base: EditorRecord | undefined,
): Promise<EditorRecord> {
  const path = `/editor/${collection}`;
  const response = base
    ? await api.put<EditorRecord>(`${path}/${base.id}`, { ...values, version: base.version })
    : await api.post<EditorRecord>(path, values);
  return response.data;
}

export async function setRecordArchived(
  api: AxiosInstance,
  collection: EditorCollection,
  recordId: string,
  isArchived: boolean,
): Promise<EditorRecord> {
  const action = isArchived ? 'archive' : 'restore';
  return (await api.post<EditorRecord>(`/editor/${collection}/${recordId}/${action}`)).data;
}

export async function saveRecordOrder(
  api: AxiosInstance,
  collection: EditorCollection,
  ids: string[],
): Promise<EditorRecord[]> {
  return (await api.put<EditorRecord[]>(`/editor/${collection}/order`, { ids })).data;
}

export async function uploadChapterImage(
  api: AxiosInstance,
  base64: string,
): Promise<ApiSchemas['ChapterImage']> {
  const response = await api.post<ApiSchemas['ChapterImage']>(
    '/editor/images',
    { data: base64 },
    { timeout: UPLOAD_TIMEOUT_MS },
  );
  return response.data;
}
