export const CHAPTER_ICONS = [
  'wheat',
  'sprout',
  'candy',
  'egg',
  'blend',
  'stethoscope',
  'chef-hat',
  'percent',
  'hourglass',
  'book-open',
] as const;
/** The name of a Lucide icon. */
export type ChapterIconName = (typeof CHAPTER_ICONS)[number];

export const SUPPLIER_CATEGORIES = [
  'flour',
  'dairy',
  'packaging',
  'equipment',
  'additives',
] as const;
export type SupplierCategory = (typeof SUPPLIER_CATEGORIES)[number];

/** Holds both languages, so that the guide follows a language change offline. Bodies are Markdown. */
export interface GuidePage {
  id: string;
  titleMy: string;
  bodyMy: string;
  titleEn: string;
  bodyEn: string;
}
