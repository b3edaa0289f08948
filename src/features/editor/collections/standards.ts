import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import type { EditorRecords } from '@/api/editor';
import { LIMIT_DECIMALS, STANDARD_STATUSES } from '@/lib/referenceData';
import { getCategoryName } from '@/lib/standardLookup';

import { CONTENT_LIMITS, type CollectionDefinition } from './types';

const { nameLength, noteLength } = CONTENT_LIMITS;

export const standards: CollectionDefinition<EditorRecords['standards']> = {
  icon: ClipboardList,
  fieldGroups: [
    [
      { kind: 'text', name: 'additive', maxLength: nameLength },
      {
        kind: 'choice',
        name: 'status',
        control: 'chips',
        options: STANDARD_STATUSES.map((value) => ({
          value,
          labelKey: `standards.status.${value}`,
        })),
      },
      {
        kind: 'number',
        name: 'maxUseGPerKg',
        rules: { max: 1000 },
        unit: 'g/kg',
        hintKey: 'editor.hints.maxUseGPerKg',
        shownWhen: { name: 'status', value: 'limit' },
      },
      { kind: 'textList', name: 'insNumbers', hintKey: 'editor.hints.insNumbers' },
      { kind: 'text', name: 'functionalClass', maxLength: nameLength, isOptional: true },
    ],
    [
      {
        kind: 'text',
        name: 'foodCategoryCode',
        maxLength: nameLength,
        hintKey: 'editor.hints.foodCategoryCode',
      },
      { kind: 'text', name: 'foodCategoryMy', maxLength: nameLength },
      { kind: 'text', name: 'foodCategory', maxLength: nameLength },
    ],
    [
      { kind: 'text', name: 'standard', maxLength: nameLength, hintKey: 'editor.hints.standard' },
      { kind: 'text', name: 'sourceVersion', maxLength: nameLength },
      { kind: 'text', name: 'source', maxLength: noteLength, hintKey: 'editor.hints.source' },
    ],
    [
      { kind: 'text', name: 'basisMy', maxLength: nameLength, isOptional: true },
      { kind: 'text', name: 'basis', maxLength: nameLength, isOptional: true },
      { kind: 'text', name: 'noteMy', maxLength: noteLength, isOptional: true, isMultiline: true },
      { kind: 'text', name: 'note', maxLength: noteLength, isOptional: true, isMultiline: true },
    ],
  ],
  summarize(entry, { t, formatter, language }) {
    const categoryName = getCategoryName(entry, language);
    const limitText =
      entry.maxUseGPerKg === null
        ? t(`standards.status.${entry.status}`)
        : `${formatter.formatNumber(entry.maxUseGPerKg, LIMIT_DECIMALS)} g/kg`;
    return {
      title: entry.additive,
      subtitle: `${entry.standard} · ${entry.foodCategoryCode} ${categoryName}`,
      badge: { label: limitText, tone: entry.status === 'not_permitted' ? 'danger' : 'info' },
      keywords: [...entry.insNumbers, entry.foodCategory, entry.foodCategoryMy],
    };
  },
};
