import type { Control } from 'react-hook-form';

import type { EditorRecord } from '@/api/editor';
import type { Formatter } from '@/lib/format';
import type { ShelfLifeRule } from '@/lib/referenceData';

import type { FieldSpec } from '../collections/types';
import { mergeText } from './mergeText';

export interface AwBandText {
  maxAw: string;
  factor: string;
}

/** What a control holds: typed text, a chosen value, several of them, or aW bands. */
export type FieldValue = string | null | string[] | AwBandText[];
export type FormValues = Record<string, FieldValue>;

/** The values of a form after validation, typed as the API expects them. */
export type ParsedValues = Record<string, unknown>;

export interface BoundFieldProps {
  control: Control<FormValues, unknown, ParsedValues>;
  name: string;
  label: string;
  hint?: string;
}

const NEW_AW_BANDS = [{ maxAw: 1, factor: 1 }];

function toFieldValue(field: FieldSpec, value: unknown, formatter: Formatter): FieldValue {
  const { formatNumberInput } = formatter;
  switch (field.kind) {
    case 'text':
    case 'phone':
    case 'markdown':
      return (value as string | null) ?? '';
    case 'textList':
      return ((value as string[] | null) ?? []).join(', ');
    case 'number':
      return formatNumberInput((value as number | null) ?? undefined);
    case 'choice':
      return value as string | null;
    case 'multiChoice':
      return (value as string[] | null) ?? [];
    case 'awBands':
      return ((value as ShelfLifeRule['awFactorTable'] | null) ?? NEW_AW_BANDS).map((band) => ({
        maxAw: formatNumberInput(band.maxAw),
        factor: formatNumberInput(band.factor),
      }));
  }
}

/** Without `record`, returns the values of an empty form. */
export function toFormValues(
  fields: FieldSpec[],
  record: EditorRecord | undefined,
  formatter: Formatter,
): FormValues {
  const properties: Record<string, unknown> = record ?? {};
  return Object.fromEntries(
    fields.map((field) => [
      field.name,
      toFieldValue(field, properties[field.name] ?? null, formatter),
    ]),
  );
}

/** The API takes every field, with null for an empty or hidden one. */
export function toRequestBody(fields: FieldSpec[], values: ParsedValues): ParsedValues {
  return Object.fromEntries(fields.map(({ name }) => [name, values[name] ?? null]));
}

export function isSameValue(first?: FieldValue, second?: FieldValue): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function mergeValue(base?: FieldValue, typed?: FieldValue, latest?: FieldValue): FieldValue {
  if (typeof base === 'string' && typeof typed === 'string' && typeof latest === 'string') {
    return mergeText(base, typed, latest);
  }
  return (isSameValue(typed, base) ? latest : typed) ?? null;
}

/** Keeps what changed from `base` to `typed`, and takes the rest from `latest`. */
export function mergeValues(base: FormValues, typed: FormValues, latest: FormValues): FormValues {
  return Object.fromEntries(
    Object.keys(latest).map((name) => [name, mergeValue(base[name], typed[name], latest[name])]),
  );
}
