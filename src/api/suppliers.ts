import type { AxiosInstance } from 'axios';

import { createUnexpectedBodyError } from './apiError';
import type { Supplier } from './types';

export async function fetchSuppliers(api: AxiosInstance): Promise<Supplier[]> {
  const { data } = await api.get<Supplier[]>('/suppliers');
  if (!Array.isArray(data)) throw createUnexpectedBodyError('/suppliers');
  return data;
}
