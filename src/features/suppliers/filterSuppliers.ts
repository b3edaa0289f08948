import type { Supplier } from '@/api/types';
import type { SupplierCategory } from '@/lib/content';
import { createSearchKey, createSearchMatcher, joinSearchKeys } from '@/lib/search';
import { memoizeByIdentity } from '@/state/records/memoize';

export interface SupplierFilter {
  query: string;
  city: City | null;
  category: SupplierCategory | null;
}

export interface City {
  /** Equal for spellings that differ only in case or spacing. */
  key: string;
  name: string;
  supplierCount: number;
}

export const EMPTY_FILTER: SupplierFilter = { query: '', city: null, category: null };

// Normalizing every supplier's text on each keystroke would stall a large directory.
const getSearchKeys = memoizeByIdentity(({ name, products, city, address }: Supplier) => ({
  cityKey: createSearchKey(city),
  textKey: joinSearchKeys([name, products, city, address ?? '']),
}));

export function filterSuppliers(suppliers: Supplier[], filter: SupplierFilter): Supplier[] {
  const isMatch = createSearchMatcher(filter.query);
  return suppliers.filter(
    (supplier) =>
      (filter.category === null || supplier.categories.includes(filter.category)) &&
      (filter.city === null || getSearchKeys(supplier).cityKey === filter.city.key) &&
      (filter.query === '' || isMatch(getSearchKeys(supplier).textKey)),
  );
}

/** The city with the most suppliers comes first. */
export function listCities(suppliers: Supplier[]): City[] {
  const citiesByKey = new Map<string, City>();
  for (const supplier of suppliers) {
    const key = getSearchKeys(supplier).cityKey;
    const city = citiesByKey.get(key) ?? { key, name: supplier.city, supplierCount: 0 };
    city.supplierCount += 1;
    citiesByKey.set(key, city);
  }
  return [...citiesByKey.values()].sort(
    (first, second) => second.supplierCount - first.supplierCount,
  );
}
