import BookOpen from 'lucide-react-native/icons/book-open';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import type { EditorRecords } from '@/api/editor';
import { CHAPTER_ICON_COMPONENTS } from '@/features/learn/chapterIcons';
import { CHAPTER_ICONS } from '@/lib/content';

import { summarizeBilingual } from './summaries';
import { CONTENT_LIMITS, type CollectionDefinition } from './types';

const { nameLength } = CONTENT_LIMITS;

export const chapters: CollectionDefinition<EditorRecords['chapters']> = {
  icon: BookOpen,
  isReorderable: true,
  fieldGroups: [
    [
      { kind: 'text', name: 'titleMy', maxLength: nameLength },
      { kind: 'text', name: 'titleEn', maxLength: nameLength },
      {
        kind: 'choice',
        name: 'icon',
        control: 'select',
        options: CHAPTER_ICONS.map((value) => ({
          value,
          labelKey: `editor.icons.${value}`,
          icon: CHAPTER_ICON_COMPONENTS[value],
        })),
      },
    ],
    [{ kind: 'markdown', name: 'bodyMy', acceptsImages: true }],
  ],
  summarize: (chapter, { language }) => ({
    ...summarizeBilingual(chapter.titleMy, chapter.titleEn, language),
    icon: CHAPTER_ICON_COMPONENTS[chapter.icon],
  }),
};

export const guide: CollectionDefinition<EditorRecords['guide']> = {
  icon: LifeBuoy,
  isReorderable: true,
  fieldGroups: [
    [
      { kind: 'text', name: 'titleMy', maxLength: nameLength },
      { kind: 'markdown', name: 'bodyMy' },
    ],
    [
      { kind: 'text', name: 'titleEn', maxLength: nameLength },
      { kind: 'markdown', name: 'bodyEn' },
    ],
  ],
  summarize: (page, { language }) => summarizeBilingual(page.titleMy, page.titleEn, language),
};
