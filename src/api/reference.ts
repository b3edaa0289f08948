import type { AxiosInstance } from 'axios';

import type { CollectionName, CollectionResponse, ReferenceRecords } from '@/state/referenceStore';

import type { ApiSchemas } from './types';

/** Fails to compile when a response no longer fits the type that the calculators take. */
type Compatible<Records extends ReferenceRecords> = Records;

type ServedRecords = Compatible<{
  ingredients: ApiSchemas['Ingredient'];
  standards: ApiSchemas['StandardEntry'];
  preservatives: ApiSchemas['Preservative'];
  'shelf-life-rules': ApiSchemas['ShelfLifeRule'];
  guide: ApiSchemas['GuidePage'];
  chapters: ApiSchemas['ChapterSummary'];
}>;

export async function fetchReferenceCollection(
  api: AxiosInstance,
  name: CollectionName,
  etag: string | undefined,
): Promise<CollectionResponse> {
  const response = await api.get<ServedRecords[CollectionName][]>(`/${name}`, {
    headers: { 'If-None-Match': etag },
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (response.status === 304) return { status: 'not_modified' };
  // A captive portal answers 200 with an HTML page, which must not replace the stored copy.
  if (!Array.isArray(response.data)) throw new Error(`GET /${name} did not return an array`);
  return { status: 'modified', items: response.data, etag: response.headers.etag };
}
