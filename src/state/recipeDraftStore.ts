import type { StoreApi } from 'zustand/vanilla';

import type { PercentBasis } from '@/lib/percentFormula';
import type { ProductType, RecipeLine } from '@/lib/recipe';
import type { WeightUnit } from '@/lib/units';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createBestEffortStore } from './persistedStore';
import type { SavedRecipe } from './recipeStore';

/** The draft key of a recipe that has no id yet. */
export const NEW_RECIPE_KEY = 'new';

export interface LineFormValues extends Omit<RecipeLine, 'weightG'> {
  weightText: string;
  /** The weight that `text` was rounded from. It applies while `weightText` equals `text`. */
  exactWeight?: { text: string; weightG: number };
  /** Set only in the percent view. */
  percentText?: string;
  /** The percentage that `text` was rounded from. It applies while `percentText` equals `text`. */
  exactPercent?: { text: string; percent: number };
}

export interface RecipeFormValues {
  name: string;
  productType: ProductType;
  yieldCount: string;
  weightUnit: WeightUnit;
  lines: LineFormValues[];
  method: string;
  /** Set only in the percent view: what `baseText` is the weight of. */
  percentBasis?: PercentBasis;
  baseText?: string;
  /** The weight that `text` was rounded from. It applies while `baseText` equals `text`. */
  exactBase?: { text: string; weightG: number };
}

export interface RecipeDraft {
  values: RecipeFormValues;
  /** The recipe as it was when the editor opened; absent for a new recipe. */
  baseRecipe?: SavedRecipe;
}

interface RecipeDraftState {
  /** By recipe id, or `NEW_RECIPE_KEY`. */
  drafts: Record<string, RecipeDraft | undefined>;
}

export interface RecipeDraftStore {
  state: StoreApi<RecipeDraftState>;
  /** An undefined `draft` removes the stored one. */
  setDraft(draftKey: string, draft: RecipeDraft | undefined): void;
}

export function createRecipeDraftStore(storage: KeyValueStorage): RecipeDraftStore {
  const state = createBestEffortStore<RecipeDraftState>(storage, 'recipe-drafts', { drafts: {} });

  function setDraft(draftKey: string, draft: RecipeDraft | undefined): void {
    state.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: draft } }));
  }

  return { state, setDraft };
}
