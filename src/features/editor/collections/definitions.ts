import type { EditorCollection, EditorRecord, EditorRecords } from '@/api/editor';

import { ingredients } from './ingredients';
import { chapters, guide } from './pages';
import { shelfLifeRules } from './shelfLifeRules';
import { standards } from './standards';
import { suppliers } from './suppliers';
import type { CollectionDefinition, FieldSpec } from './types';

const DEFINITIONS: { [Name in EditorCollection]: CollectionDefinition<EditorRecords[Name]> } = {
  chapters,
  guide,
  ingredients,
  standards,
  'shelf-life-rules': shelfLifeRules,
  suppliers,
};

/** A definition as the shared screens see it, without the link to one record type. */
type AnyDefinition = Omit<CollectionDefinition<EditorRecord>, 'fieldGroups'> & {
  fieldGroups: FieldSpec[][];
};

export function isEditorCollection(name: string): name is EditorCollection {
  return Object.hasOwn(DEFINITIONS, name);
}

export function getDefinition(collection: EditorCollection): AnyDefinition {
  return DEFINITIONS[collection];
}
