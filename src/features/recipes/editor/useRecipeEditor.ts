import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { type Resolver, useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { createFormResolver } from '@/hooks/fieldSchemas';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useIngredients } from '@/hooks/useReferenceData';
import { useSaveOnce } from '@/hooks/useSaveOnce';
import { useTranslation } from '@/i18n/useTranslation';
import { RECIPE_LIMITS } from '@/lib/recipe';
import { useUserRuntime } from '@/runtime/hooks';
import { NEW_RECIPE_KEY, type RecipeFormValues } from '@/state/recipeDraftStore';
import type { SavedRecipe } from '@/state/recipeStore';

import { mergeEdits } from './mergeEdits';
import { createPercentSchema } from './percentView';
import {
  createFormValues,
  createRecipeSchema,
  type EditedFields,
  type RecipeForm,
} from './recipeForm';

export interface EditorSource {
  /** Absent for a new recipe. */
  baseRecipe?: SavedRecipe;
  /** The values of a recovered draft. */
  draftValues?: RecipeFormValues;
}

interface RecipeEditor {
  form: RecipeForm;
  submitForm: () => Promise<void>;
}

/** Validates the fields of the view that is open: weights or percentages. */
function useRecipeResolver(): Resolver<RecipeFormValues, unknown, EditedFields> {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const fieldSchemas = useFieldSchemas();
  const { byId } = useIngredients();
  const messages = {
    noLines: t('recipes.editor.noLines'),
    lineTooHeavy: t('recipes.percent.lineTooHeavy', {
      max: formatWeight(RECIPE_LIMITS.lineWeightG),
    }),
  };
  const weightSchema = createRecipeSchema(fieldSchemas, messages.noLines);
  const percentSchema = createPercentSchema(fieldSchemas, messages, byId);

  return (values, context, options) => {
    const schema = values.percentBasis ? percentSchema : weightSchema;
    return createFormResolver<RecipeFormValues, EditedFields>(schema)(values, context, options);
  };
}

/** Owns the editor's form, its draft and its save. A draft exists while the form has changes. */
export function useRecipeEditor({ baseRecipe, draftValues }: EditorSource): RecipeEditor {
  const { recipes, recipeDrafts } = useUserRuntime();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const resolver = useRecipeResolver();
  const saveOnce = useSaveOnce();
  const draftKey = baseRecipe?.id ?? NEW_RECIPE_KEY;

  const [savedValues] = useState(() => createFormValues(baseRecipe, formatter));
  const form = useForm<RecipeFormValues, unknown, EditedFields>({
    defaultValues: draftValues ?? savedValues,
    resolver,
  });
  const { subscribe, handleSubmit } = form;

  useEffect(() => {
    const savedJson = JSON.stringify(savedValues);
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        // The form mutates `values`, so the draft takes a copy.
        const draft = json === savedJson ? undefined : { baseRecipe, values: JSON.parse(json) };
        recipeDrafts.setDraft(draftKey, draft);
      },
    });
  }, [subscribe, savedValues, baseRecipe, recipeDrafts, draftKey]);

  function removeDraft(): void {
    recipeDrafts.setDraft(draftKey, undefined);
  }

  const hasChanges = useStore(recipeDrafts.state, ({ drafts }) => drafts[draftKey] !== undefined);
  const allowLeave = useDiscardGuard(hasChanges, removeDraft);

  function writeRecipe(editedFields: EditedFields): string {
    if (!baseRecipe) return recipes.createRecipe(editedFields);
    if (hasChanges) {
      const merged = mergeEdits(baseRecipe, recipes.getRecipe(baseRecipe.id), editedFields);
      recipes.saveRecipe(merged.replacedRecipe, merged.content);
    }
    return baseRecipe.id;
  }

  function saveAndLeave(editedFields: EditedFields): void {
    saveOnce(() => {
      const recipeId = writeRecipe(editedFields);
      removeDraft();
      allowLeave();
      // `router.dismissTo` would wait for a render, in which the whole form renders once more.
      navigation.dispatch(StackActions.popTo('recipes/[id]/index', { id: recipeId }));
    });
  }

  return { form, submitForm: handleSubmit(saveAndLeave) };
}
