import { sumBy } from './sumBy';

/** A position in a chapter that does not depend on the text size or the screen width. */
export interface ReadingAnchor {
  blockKey: string;
  /** The share of the block's height that is above the top of the screen. */
  fraction: number;
}

export interface BlockLayout {
  key: string;
  height: number;
}

export function sumHeights(blocks: readonly BlockLayout[]): number {
  return sumBy(blocks, (block) => block.height);
}

export function findAnchor(blocks: readonly BlockLayout[], offset: number): ReadingAnchor {
  let top = 0;
  for (const { key, height } of blocks) {
    if (offset < top + height) {
      return { blockKey: key, fraction: Math.max(0, offset - top) / height };
    }
    top += height;
  }
  return { blockKey: blocks.at(-1)?.key ?? '', fraction: 0 };
}

export function getSectionSlug(blockKey: string): string {
  return blockKey.replace(/\/\d+$/, '');
}

/** If an update removed the block, returns the start of its section, or else of the chapter. */
export function calculateOffset(blocks: readonly BlockLayout[], anchor: ReadingAnchor): number {
  const index = blocks.findIndex(({ key }) => key === anchor.blockKey);
  const block = blocks[index];
  if (block) return sumHeights(blocks.slice(0, index)) + anchor.fraction * block.height;

  const slug = getSectionSlug(anchor.blockKey);
  const sectionIndex = blocks.findIndex(({ key }) => getSectionSlug(key) === slug);
  return sumHeights(blocks.slice(0, Math.max(0, sectionIndex)));
}
