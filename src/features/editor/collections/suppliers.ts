import Store from 'lucide-react-native/icons/store';

import type { EditorRecords } from '@/api/editor';
import { SUPPLIER_CATEGORIES } from '@/lib/content';

import { CONTENT_LIMITS, type CollectionDefinition } from './types';

const { nameLength, noteLength } = CONTENT_LIMITS;

export const suppliers: CollectionDefinition<EditorRecords['suppliers']> = {
  icon: Store,
  fieldGroups: [
    [
      { kind: 'text', name: 'name', maxLength: nameLength },
      { kind: 'text', name: 'city', maxLength: nameLength, hintKey: 'editor.hints.city' },
      { kind: 'text', name: 'address', maxLength: noteLength, isOptional: true },
      { kind: 'phone', name: 'contact', hintKey: 'editor.hints.contact' },
    ],
    [
      {
        kind: 'multiChoice',
        name: 'categories',
        options: SUPPLIER_CATEGORIES.map((value) => ({
          value,
          labelKey: `suppliers.category.${value}`,
        })),
      },
      { kind: 'text', name: 'products', maxLength: noteLength, isMultiline: true },
    ],
  ],
  summarize: (supplier) => ({
    title: supplier.name,
    subtitle: supplier.city,
    keywords: [supplier.products],
  }),
};
