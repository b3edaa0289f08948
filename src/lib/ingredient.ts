export const INGREDIENT_CATEGORIES = [
  'flour',
  'sugar',
  'fat',
  'egg',
  'dairy',
  'leavening',
  'additive',
  'other',
] as const;
export type IngredientCategory = (typeof INGREDIENT_CATEGORIES)[number];

export const INGREDIENT_ROLES = [
  'liquid',
  'salt',
  'yeast',
  'baking_powder',
  'soda',
  'acid',
  'humectant',
  'preservative',
  'perishable',
] as const;
export type IngredientRole = (typeof INGREDIENT_ROLES)[number];

export interface IngredientRef {
  id: string;
  nameMy: string;
  nameEn: string;
  aliases: string[];
  category: IngredientCategory;
  role: IngredientRole | null;
  waterPct: number;
  groverE: number;
  ph: number | null;
  /** An archived ingredient is hidden from pickers and still resolves in recipes. */
  archivedAt: string | null;
}

export type IngredientsById = ReadonlyMap<string, IngredientRef>;
