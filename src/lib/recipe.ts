import { sumBy } from './sumBy';

export const PRODUCT_TYPES = [
  'bread_dough',
  'sweet_dough',
  'sponge_cake',
  'butter_cake',
  'cookie',
  'other',
] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

export const STORAGE_TYPES = ['ambient', 'air_conditioned', 'chilled'] as const;
export type StorageType = (typeof STORAGE_TYPES)[number];

export const PACKAGING_TYPES = ['open', 'bagged', 'sealed'] as const;
export type Packaging = (typeof PACKAGING_TYPES)[number];

/** Lengths count code points. The server enforces the same bounds. */
export const RECIPE_LIMITS = {
  nameLength: 80,
  methodLength: 5_000,
  yieldCount: 10_000,
  lineCount: 200,
  lineWeightG: 100_000,
  amountMmk: 1_000_000_000,
} as const;

/** Exactly one of `ingredientRefId` and `customName` is set. Array position is the line's order. */
export interface RecipeLine {
  id: string;
  ingredientRefId?: string;
  customName?: string;
  weightG: number;
  isFlour: boolean;
  /** The `ingredientKey` of the price to use instead of the ingredient's own. */
  priceKey?: string;
  /** Only a custom ingredient carries its own `waterPct`, `groverE` and `ph`. */
  waterPct?: number;
  groverE?: number;
  ph?: number;
}

/** Everything that the user edits. */
export interface RecipeContent {
  name: string;
  productType: ProductType;
  yieldCount: number;
  lines: RecipeLine[];
  storageType?: StorageType;
  storageTempC?: number;
  packaging?: Packaging;
  bakingLossPct?: number;
  preservativeId?: string;
  preservativePpm?: number;
  method?: string;
  packagingCostPerPieceMmk?: number;
  otherCostsPerBatchMmk?: number;
  sellingPricePerPieceMmk?: number;
}

export interface Recipe extends RecipeContent {
  id: string;
  /** ISO 8601. */
  updatedAt: string;
}

export function calculateTotalWeight(lines: readonly { weightG: number }[]): number {
  return sumBy(lines, (line) => line.weightG);
}
