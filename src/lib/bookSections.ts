import type { Suggestion } from './suggestions';
import type { RangeMeasure } from './usualRanges';

export interface BookSection {
  chapterId: string;
  section: string;
}

export const RANGE_SECTIONS: Record<RangeMeasure, BookSection> = {
  salt: { chapterId: 'ingredient-functions', section: 'salt' },
  yeast: { chapterId: 'yeast', section: 'yeast-amount' },
  sugar: { chapterId: 'sugar', section: 'sugar-amount' },
  hydration: { chapterId: 'ingredient-functions', section: 'hydration' },
};

export const SUGGESTION_SECTIONS: Record<
  Exclude<Suggestion['kind'], 'out_of_range'>,
  BookSection
> = {
  aw_green: { chapterId: 'shelf-life', section: 'water-activity' },
  aw_partial: { chapterId: 'shelf-life', section: 'water-activity' },
  aw_red_bread: { chapterId: 'shelf-life', section: 'water-activity' },
  aw_amber: { chapterId: 'shelf-life', section: 'lowering-aw' },
  aw_red: { chapterId: 'shelf-life', section: 'lowering-aw' },
  perishable: { chapterId: 'shelf-life', section: 'fillings' },
  hot_storage: { chapterId: 'shelf-life', section: 'storage' },
  chilled_bread: { chapterId: 'shelf-life', section: 'storage' },
  sorbate_with_yeast: { chapterId: 'shelf-life', section: 'preservatives' },
  propionate_with_baking_powder: { chapterId: 'shelf-life', section: 'preservatives' },
  small_dose: { chapterId: 'shelf-life', section: 'preservatives' },
  acid_with_soda: { chapterId: 'shelf-life', section: 'ph' },
};

/** The eBook section that explains the suggestion. */
export function getBookSection(suggestion: Suggestion): BookSection {
  return suggestion.kind === 'out_of_range'
    ? RANGE_SECTIONS[suggestion.measure]
    : SUGGESTION_SECTIONS[suggestion.kind];
}
