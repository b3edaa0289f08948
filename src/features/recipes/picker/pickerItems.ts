import { createSearchKey, createSearchMatcher } from '@/lib/search';

import type { IngredientChoice } from './ingredientChoices';

const MAX_RECENT_COUNT = 12;

export type PickerItem =
  | { type: 'heading'; key: 'recent' | 'all' }
  | { type: 'choice'; key: string; choice: IngredientChoice };

function removeDuplicates(choices: readonly IngredientChoice[]): IngredientChoice[] {
  return [...new Map(choices.map((choice) => [choice.key, choice])).values()];
}

function createChoiceItem(choice: IngredientChoice): PickerItem {
  return { type: 'choice', key: choice.key, choice };
}

/** Tests whether a name of `choice`, as opposed to an alias, equals `query`. */
export function hasExactName(choice: IngredientChoice, query: string): boolean {
  return choice.nameKeys.includes(createSearchKey(query));
}

/**
 * Lists each ingredient once, recent ones first. Search results have no headings, and an exact
 * name leads them.
 */
export function listPickerItems(
  recentChoices: readonly IngredientChoice[],
  referenceChoices: readonly IngredientChoice[],
  query: string,
): PickerItem[] {
  const choices = removeDuplicates([...recentChoices, ...referenceChoices]);

  if (query !== '') {
    const matchesQuery = createSearchMatcher(query);
    const matches = choices.filter((choice) => matchesQuery(choice.searchKey));
    const exactMatches = matches.filter((choice) => hasExactName(choice, query));
    return removeDuplicates([...exactMatches, ...matches]).map(createChoiceItem);
  }

  const recentCount = Math.min(removeDuplicates(recentChoices).length, MAX_RECENT_COUNT);
  const items = choices.map(createChoiceItem);
  if (recentCount === 0 || recentCount === items.length) return items;
  return [
    { type: 'heading', key: 'recent' },
    ...items.slice(0, recentCount),
    { type: 'heading', key: 'all' },
    ...items.slice(recentCount),
  ];
}
