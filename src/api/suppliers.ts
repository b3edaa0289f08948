import type { AxiosInstance } from 'axios';

import { createUnexpectedBodyError } from './apiError';
import type { Supplier } from './types';

export async function fetchSuppliers(client: AxiosInstance): Promise<Supplier[]> {
  const { data } = await client.get<Supplier[]>('/suppliers');
  if (!Array.isArray(data)) throw createUnexpectedBodyError('/suppliers');
  return data;
}
