import type { Language } from '@/lib/preferences';
import type { ChipOption } from '@/ui/ChipGroup';

/** Each language is named in itself, whichever one is active. */
export const LANGUAGE_OPTIONS: readonly ChipOption<Language>[] = [
  { value: 'my', label: 'မြန်မာ' },
  { value: 'en', label: 'English' },
];
