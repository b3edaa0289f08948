import type { TFunction } from 'i18next';

import type { FieldSpec } from '../collections/types';
import type { AwBandText, FieldValue } from './formValues';

export interface ChangeDescription {
  removedLines: string[];
  addedLines: string[];
}

function toLines(field: FieldSpec, value: FieldValue | undefined, t: TFunction): string[] {
  switch (field.kind) {
    case 'choice':
    case 'multiChoice': {
      const chosenValues: unknown[] = [value].flat();
      return field.options
        .filter((option) => chosenValues.includes(option.value))
        .map((option) => t(option.labelKey));
    }
    case 'awBands':
      return (value as AwBandText[]).map(({ maxAw, factor }) => `aW ${maxAw}: × ${factor}`);
    default:
      return (value as string).split('\n').filter(Boolean);
  }
}

/** Compares by line, so that a change to a long chapter shows only the paragraphs concerned. */
export function describeChange(
  field: FieldSpec,
  oldValue: FieldValue | undefined,
  newValue: FieldValue | undefined,
  t: TFunction,
): ChangeDescription {
  const oldLines = toLines(field, oldValue, t);
  const newLines = toLines(field, newValue, t);
  return {
    removedLines: oldLines.filter((line) => !newLines.includes(line)),
    addedLines: newLines.filter((line) => !oldLines.includes(line)),
  };
}
