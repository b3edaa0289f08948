import type { Supplier } from '@/api/types';
import type { SupplierCategory } from '@/lib/content';
import { createSearchKey, createSearchMatcher, joinSearchKeys } from '@/lib/search';

export interface SupplierFilter {
  query: string;
  city: string | null;
  category: SupplierCategory | null;
}

export const EMPTY_FILTER: SupplierFilter = { query: '', city: null, category: null };

export function filterSuppliers(suppliers: Supplier[], filter: SupplierFilter): Supplier[] {
  const isMatch = createSearchMatcher(filter.query);
  return suppliers.filter(
    ({ name, products, city, address, categories }) =>
      (filter.city === null || createSearchKey(city) === createSearchKey(filter.city)) &&
      (filter.category === null || categories.includes(filter.category)) &&
      isMatch(joinSearchKeys([name, products, city, address ?? ''])),
  );
}

/** Spellings that differ only in case or spacing are one city. */
export function listCities(suppliers: Supplier[]): string[] {
  return [...new Map(suppliers.map(({ city }) => [createSearchKey(city), city])).values()].sort();
}
