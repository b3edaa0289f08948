import Hourglass from 'lucide-react-native/icons/hourglass';

import type { EditorRecords } from '@/api/editor';
import { PRODUCT_TYPES, STORAGE_TYPES } from '@/lib/recipe';

import { CONTENT_LIMITS, type CollectionDefinition } from './types';

const FACTOR_RULES = { max: CONTENT_LIMITS.factor };

export const shelfLifeRules: CollectionDefinition<EditorRecords['shelf-life-rules']> = {
  icon: Hourglass,
  fieldGroups: [
    [
      {
        kind: 'choice',
        name: 'productType',
        control: 'select',
        options: PRODUCT_TYPES.map((value) => ({ value, labelKey: `common.productType.${value}` })),
      },
      {
        kind: 'choice',
        name: 'storageType',
        control: 'chips',
        options: STORAGE_TYPES.map((value) => ({
          value,
          labelKey: `estimates.storage.types.${value}`,
        })),
      },
      { kind: 'number', name: 'baseDays', rules: { min: 1, max: 365, isInteger: true } },
    ],
    [{ kind: 'awBands', name: 'awFactorTable', hintKey: 'editor.hints.awFactorTable' }],
    [
      { kind: 'number', name: 'phFactor', rules: FACTOR_RULES, hintKey: 'editor.hints.phFactor' },
      {
        kind: 'number',
        name: 'preservativeFactor',
        rules: FACTOR_RULES,
        hintKey: 'editor.hints.preservativeFactor',
      },
    ],
  ],
  summarize: (rule, { t, formatter }) => ({
    title: t(`common.productType.${rule.productType}`),
    subtitle: t(`estimates.storage.types.${rule.storageType}`),
    badge: {
      label: t('editor.days', { days: formatter.formatNumber(rule.baseDays) }),
      tone: 'info',
    },
  }),
};
