import { useSyncExternalStore } from 'react';

import type { ChapterSummary } from '@/api/types';
import type { GuidePage } from '@/lib/content';
import type { IngredientRef, IngredientsById } from '@/lib/ingredient';
import type {
  Preservative,
  ReferenceData,
  ShelfLifeRule,
  StandardEntry,
} from '@/lib/referenceData';
import { useUserRuntime } from '@/runtime/hooks';
import { memoizeByIdentity } from '@/state/records/memoize';
import type { CollectionName, ReferenceRecords } from '@/state/referenceStore';

export interface ReferenceDownload {
  /** `ready` from the first successful download on, also offline. `error` is a server error. */
  status: 'loading' | 'offline' | 'error' | 'ready';
  retry: () => void;
}

export interface ReferenceList<Item> extends ReferenceDownload {
  /** Empty until `status` is `ready`. */
  list: readonly Item[];
}

const NO_ITEMS = [] as const;

const indexIngredients = memoizeByIdentity((ingredients: readonly IngredientRef[]) => ({
  list: ingredients.filter((ingredient) => ingredient.archivedAt === null),
  byId: new Map(ingredients.map((ingredient) => [ingredient.id, ingredient])),
}));

function useCollection<Name extends CollectionName>(
  name: Name,
): ReferenceList<ReferenceRecords[Name]> {
  const { reference } = useUserRuntime();
  const state = useSyncExternalStore(reference.subscribe, () => reference.getCollection(name));
  return {
    status: state.status,
    retry: () => void reference.refresh(),
    list: state.status === 'ready' ? state.items : NO_ITEMS,
  };
}

/** `list` omits archived ingredients; `byId` keeps them, for the recipes that use one. */
export function useIngredients(): ReferenceList<IngredientRef> & { byId: IngredientsById } {
  const collection = useCollection('ingredients');
  return { ...collection, ...indexIngredients(collection.list) };
}

export function useStandards(): ReferenceList<StandardEntry> {
  return useCollection('standards');
}

export function usePreservatives(): ReferenceList<Preservative> {
  return useCollection('preservatives');
}

function useShelfLifeRules(): ReferenceList<ShelfLifeRule> {
  return useCollection('shelf-life-rules');
}

export function useGuidePages(): ReferenceList<GuidePage> {
  return useCollection('guide');
}

export function useChapterSummaries(): ReferenceList<ChapterSummary> {
  return useCollection('chapters');
}

/** `data` is null until all four tables that the estimates need have been downloaded. */
export function useReferenceData(): ReferenceDownload & { data: ReferenceData | null } {
  const ingredients = useIngredients();
  const preservatives = usePreservatives();
  const standards = useStandards();
  const shelfLifeRules = useShelfLifeRules();
  const { retry } = ingredients;

  const statuses = [ingredients, preservatives, standards, shelfLifeRules].map(
    (collection) => collection.status,
  );
  if (statuses.includes('offline')) return { status: 'offline', retry, data: null };
  if (statuses.includes('error')) return { status: 'error', retry, data: null };
  if (statuses.includes('loading')) return { status: 'loading', retry, data: null };

  const data = {
    ingredientsById: ingredients.byId,
    preservatives: preservatives.list,
    standards: standards.list,
    shelfLifeRules: shelfLifeRules.list,
  };
  return { status: 'ready', retry, data };
}
