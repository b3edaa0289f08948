import type { ReactNode } from 'react';

import { IconTile } from '@/ui/IconTile';

import { CHAPTER_ICON_COMPONENTS } from './chapterIcons';
import type { BookChapter } from './useBook';

const TILE_FILLS = ['primary', 'accent', 'info'] as const;

export function ChapterTile({
  icon,
  chapterNumber,
}: Pick<BookChapter, 'icon' | 'chapterNumber'>): ReactNode {
  return (
    <IconTile
      icon={CHAPTER_ICON_COMPONENTS[icon]}
      fill={TILE_FILLS[chapterNumber % TILE_FILLS.length]}
    />
  );
}
