import type { AxiosInstance } from 'axios';

import { PHOTO_TIMEOUT_MS } from './client';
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

export async function fetchRecords(
  api: AxiosInstance,
  collection: EditorCollection,
): Promise<EditorRecord[]> {
  return (await api.get<EditorRecord[]>(`/editor/${collection}`)).data;
}

/**
 * Creates the record if `baseVersion` is undefined; a retry with the same `id` creates no second
 * one. Fails with `stale_version` if the record has changed since.
 */
export async function saveRecord(
  api: AxiosInstance,
  collection: EditorCollection,
  id: string,
  baseVersion: number | undefined,
  values: Record<string, unknown>,
): Promise<EditorRecord> {
  const path = `/editor/${collection}`;
  const response =
    baseVersion === undefined
      ? await api.post<EditorRecord>(path, { ...values, id })
      : await api.put<EditorRecord>(`${path}/${id}`, { ...values, version: baseVersion });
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
    { timeout: PHOTO_TIMEOUT_MS },
  );
  return response.data;
}
