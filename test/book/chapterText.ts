import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { splitSections } from '@/lib/markdown';
import { roundHalfUp } from '@/lib/rounding';

const CHAPTER_DIRECTORY = join(__dirname, '../../server/seed/chapters');

/** Returns a section's Markdown with table padding collapsed to one space. */
export function readSection(fileStem: string, slug: string): string {
  const source = readFileSync(join(CHAPTER_DIRECTORY, `${fileStem}.md`), 'utf8');
  const section = splitSections(source).find((candidate) => candidate.slug === slug);
  if (!section) throw new Error(`${fileStem}.md has no section with slug "${slug}"`);
  return section.blocks.map((block) => block.source.replace(/ +/g, ' ')).join('\n');
}

/** Formats `value` as the book does: Latin digits, grouping commas and fixed decimals. */
export function formatFigure(value: number, decimals = 0): string {
  return roundHalfUp(value, decimals).toLocaleString('en-US', { minimumFractionDigits: decimals });
}
