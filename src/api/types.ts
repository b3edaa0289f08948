import type { components } from './schema';

export type ApiSchemas = components['schemas'];
export type Profile = ApiSchemas['Profile'];
export type ChapterSummary = ApiSchemas['ChapterSummary'];
export type Chapter = ApiSchemas['Chapter'];
export type ChapterImage = ApiSchemas['ChapterImage'];
export type Supplier = ApiSchemas['Supplier'];
