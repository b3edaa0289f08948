import type { components } from './schema';

export type ApiSchemas = components['schemas'];
export type Profile = ApiSchemas['Profile'];
