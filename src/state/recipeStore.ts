import { replaceEqualDeep } from '@tanstack/react-query';

import type { Recipe, RecipeContent } from '@/lib/recipe';

import { trackSummaries, type IndexedFields, type RecipeSummary } from './recipeSummaries';
import { createObjectGuard } from './records/guards';
import { memoizeByIdentity } from './records/memoize';
import { pickRecipeContent, RECIPE_FIELDS } from './records/recipeContent';
import {
  createRecordStore,
  type RecordStore,
  type RecordStoreDependencies,
} from './records/recordStore';
import {
  findVisibleRevision,
  getSyncState,
  listRevisionIds,
  type StoredRecord,
  type SyncState,
} from './records/storedRecord';

const MAX_RECIPE_COUNT = 10_000;

export interface SavedRecipe extends Recipe {
  revisionId: string;
  syncState: SyncState;
  rejectionCode?: string;
}

/** Every action throws SaveError on a full disk or at the limit, and then has changed nothing. */
export interface RecipeActions {
  /** Returns the new recipe's id. */
  createRecipe(content: RecipeContent): string;
  /**
   * Replaces the revision that the form was opened with. If another device has changed the recipe
   * since then, both revisions are kept as a conflict.
   */
  saveRecipe(base: Pick<SavedRecipe, 'id' | 'revisionId'>, content: RecipeContent): void;
  /** Sets `fields` on the current revision; an undefined value clears its field. */
  updateRecipe(id: string, fields: Partial<RecipeContent>): void;
  /** A revision outside `seenRevisionIds`, by default the current ones, remains as a conflict. */
  deleteRecipe(id: string, seenRevisionIds?: readonly string[]): void;
}

export interface RecipeStore extends RecipeActions {
  records: RecordStore<RecipeContent, IndexedFields>;
  /** The lines that a change left equal keep their identity, so their rows need no render. */
  getRecipe(id: string): SavedRecipe | undefined;
  /** For rendering from a summary: a changed recipe has a new summary, so this needs no subscription. */
  getSummarizedRecipe(summary: RecipeSummary): SavedRecipe | undefined;
  /** Latest change first. A summary keeps its identity until its recipe changes. */
  getSummaries(): readonly RecipeSummary[];
}

function buildSavedRecipe(
  record: StoredRecord<RecipeContent>,
  id: string,
): SavedRecipe | undefined {
  const revision = findVisibleRevision(record);
  return (
    revision && {
      ...revision.content,
      id,
      updatedAt: revision.updatedAt,
      revisionId: revision.id,
      syncState: getSyncState(record),
      rejectionCode: record.rejectionCode,
    }
  );
}

export function createRecipeStore(dependencies: RecordStoreDependencies): RecipeStore {
  const records = createRecordStore<RecipeContent, IndexedFields>(
    {
      kind: 'recipe',
      limit: MAX_RECIPE_COUNT,
      isContent: createObjectGuard(RECIPE_FIELDS),
      isSummary: createObjectGuard<IndexedFields>({
        name: RECIPE_FIELDS.name,
        productType: RECIPE_FIELDS.productType,
      }),
      summarize: ({ name, productType }) => ({ name, productType }),
    },
    dependencies,
  );

  const latestRecipes = new Map<string, SavedRecipe | undefined>();
  const getSavedRecipe = memoizeByIdentity((record: StoredRecord<RecipeContent>, id: string) => {
    const recipe = replaceEqualDeep(latestRecipes.get(id), buildSavedRecipe(record, id));
    latestRecipes.set(id, recipe);
    return recipe;
  });

  function getRecipe(id: string): SavedRecipe | undefined {
    const record = records.read(id);
    return record && getSavedRecipe(record, id);
  }

  return {
    records,
    getRecipe,
    getSummarizedRecipe: ({ id }) => getRecipe(id),
    getSummaries: trackSummaries(records.state),
    createRecipe(content) {
      const id = dependencies.createId();
      records.save(id, pickRecipeContent(content), []);
      return id;
    },
    saveRecipe(base, content) {
      records.save(base.id, pickRecipeContent(content), [base.revisionId]);
    },
    updateRecipe(id, fields) {
      const recipe = getRecipe(id);
      if (!recipe) throw new Error(`No recipe has id ${id}.`);
      records.save(id, pickRecipeContent({ ...recipe, ...fields }), [recipe.revisionId]);
    },
    deleteRecipe(id, seenRevisionIds = listRevisionIds(records.read(id))) {
      if (getRecipe(id)) records.save(id, null, seenRevisionIds);
    },
  };
}
