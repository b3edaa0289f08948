import type { ParseKeys, TFunction } from 'i18next';

import type { editor } from '@/i18n/en';
import type { Formatter } from '@/lib/format';
import type { NumberRules } from '@/lib/numberInput';
import type { Language } from '@/lib/preferences';
import type { BadgeTone } from '@/ui/Badge';
import type { IconComponent } from '@/ui/Icon';

/** A property of a record; `editor.fields.<name>` is its label. */
export type FieldName = keyof typeof editor.fields;

export interface FieldOption {
  value: string | null;
  labelKey: ParseKeys;
  icon?: IconComponent;
}

interface FieldBase<Name> {
  name: Name;
  hintKey?: ParseKeys;
  /** Otherwise the field is hidden and saved as null. */
  shownWhen?: { name: Name; value: string };
}

export type FieldSpec<Name = FieldName> = FieldBase<Name> &
  (
    | { kind: 'text'; maxLength: number; isOptional?: boolean; isMultiline?: boolean }
    | { kind: 'phone' }
    | { kind: 'textList' }
    | { kind: 'number'; rules: NumberRules; unit?: string; isOptional?: boolean }
    | { kind: 'choice'; options: FieldOption[]; control: 'chips' | 'select' }
    | { kind: 'multiChoice'; options: FieldOption[] }
    | { kind: 'markdown'; acceptsImages?: boolean }
    | { kind: 'awBands' }
  );

/** The server enforces the same bounds. Lengths count code points. */
export const CONTENT_LIMITS = {
  nameLength: 120,
  noteLength: 500,
  bodyLength: 100_000,
  listItemCount: 20,
  bandCount: 10,
  factor: 20,
} as const;

export interface RecordSummary {
  title: string;
  subtitle: string;
  icon?: IconComponent;
  badge?: { label: string; tone: BadgeTone };
  /** Searched in addition to `title` and `subtitle`. */
  keywords?: string[];
}

export interface SummaryContext {
  t: TFunction;
  formatter: Formatter;
  language: Language;
}

/** Everything that sets one collection's list and form apart from the others. */
export interface CollectionDefinition<Item> {
  icon: IconComponent;
  isReorderable?: boolean;
  /** Each inner array is one card of the form. */
  fieldGroups: FieldSpec<keyof Item & FieldName>[][];
  summarize(record: Item, context: SummaryContext): RecordSummary;
}

/** Takes the place of a record's id in the route that creates one. */
export const NEW_RECORD_ID = 'new';
