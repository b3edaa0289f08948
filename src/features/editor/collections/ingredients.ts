import Wheat from 'lucide-react-native/icons/wheat';

import type { EditorRecords } from '@/api/editor';
import { INGREDIENT_CATEGORIES, INGREDIENT_ROLES } from '@/lib/ingredient';

import { summarizeBilingual } from './summaries';
import { CONTENT_LIMITS, type CollectionDefinition, type FieldOption } from './types';

const { nameLength, noteLength } = CONTENT_LIMITS;

const ROLE_OPTIONS: FieldOption[] = [null, ...INGREDIENT_ROLES].map((value) => ({
  value,
  labelKey: `editor.roles.${value ?? 'none'}`,
}));

export const ingredients: CollectionDefinition<EditorRecords['ingredients']> = {
  icon: Wheat,
  fieldGroups: [
    [
      { kind: 'text', name: 'nameMy', maxLength: nameLength },
      { kind: 'text', name: 'nameEn', maxLength: nameLength },
      { kind: 'textList', name: 'aliases', hintKey: 'editor.hints.aliases' },
      {
        kind: 'choice',
        name: 'category',
        control: 'select',
        options: INGREDIENT_CATEGORIES.map((value) => ({
          value,
          labelKey: `editor.ingredientCategories.${value}`,
        })),
      },
      {
        kind: 'choice',
        name: 'role',
        control: 'select',
        options: ROLE_OPTIONS,
        hintKey: 'editor.hints.role',
      },
    ],
    [
      { kind: 'number', name: 'waterPct', rules: { min: 0, max: 100 }, unit: '%' },
      {
        kind: 'number',
        name: 'groverE',
        rules: { min: 0, max: 100 },
        hintKey: 'editor.hints.groverE',
      },
      { kind: 'number', name: 'ph', rules: { min: 0, max: 14 }, isOptional: true },
    ],
    [
      { kind: 'text', name: 'source', maxLength: noteLength, hintKey: 'editor.hints.source' },
      { kind: 'text', name: 'phSource', maxLength: noteLength, isOptional: true },
      { kind: 'text', name: 'note', maxLength: noteLength, isOptional: true, isMultiline: true },
    ],
  ],
  summarize: (ingredient, { t, language }) => ({
    ...summarizeBilingual(ingredient.nameMy, ingredient.nameEn, language),
    badge: { label: t(`editor.ingredientCategories.${ingredient.category}`), tone: 'neutral' },
    keywords: ingredient.aliases,
  }),
};
