import { PACK_UNITS, type IngredientPrice, type PriceContent } from '@/lib/price';

import {
  allowUndefined,
  createEnumGuard,
  createObjectGuard,
  isNumber,
  isString,
  pickFields,
  type FieldGuards,
} from './records/guards';
import { memoizeByIdentity } from './records/memoize';
import {
  createRecordStore,
  type RecordState,
  type RecordStore,
  type RecordStoreDependencies,
} from './records/recordStore';
import { listRevisionIds } from './records/storedRecord';

const MAX_PRICE_COUNT = 5_000;

const PRICE_FIELDS: FieldGuards<PriceContent> = {
  ingredientKey: isString,
  customName: allowUndefined(isString),
  packG: isNumber,
  packPriceMmk: isNumber,
  packAmount: isNumber,
  packUnit: createEnumGuard(PACK_UNITS),
  gramsPerPiece: allowUndefined(isNumber),
};

/** Every action throws SaveError on a full disk or at the limit, and then has changed nothing. */
export interface PriceActions {
  savePrice(content: PriceContent): void;
  deletePrice(ingredientKey: string): void;
}

export interface PriceStore extends PriceActions {
  records: RecordStore<PriceContent, PriceContent>;
  /** By `ingredientKey`. The map keeps its identity until a price changes. */
  getPrices(): ReadonlyMap<string, IngredientPrice>;
}

const buildPrices = memoizeByIdentity((entries: RecordState<PriceContent>['entries']) => {
  const prices = new Map<string, IngredientPrice>();
  for (const { key, updatedAt, summary } of entries.values()) {
    if (summary) prices.set(key, { ...summary, updatedAt });
  }
  return prices;
});

export function createPriceStore(dependencies: RecordStoreDependencies): PriceStore {
  const isPrice = createObjectGuard(PRICE_FIELDS);
  const records = createRecordStore<PriceContent, PriceContent>(
    {
      kind: 'price',
      limit: MAX_PRICE_COUNT,
      isContent: isPrice,
      // Costing needs every price, so the index holds each one whole.
      isSummary: isPrice,
      summarize: (content) => content,
    },
    dependencies,
  );

  function replacePrice(ingredientKey: string, content: PriceContent | null): void {
    records.save(ingredientKey, content, listRevisionIds(records.read(ingredientKey)));
  }

  return {
    records,
    getPrices: () => buildPrices(records.state.getState().entries),
    savePrice(content) {
      const price = pickFields(content, PRICE_FIELDS);
      replacePrice(price.ingredientKey, price);
    },
    deletePrice: (ingredientKey) => replacePrice(ingredientKey, null),
  };
}
