import { calculateOffset, findAnchor } from './readingAnchor';

const BLOCKS = [
  { key: 'title', height: 100 },
  { key: 'gluten/0', height: 50 },
  { key: 'gluten/1', height: 200 },
];

test('the anchor is the block at the offset and the share of it scrolled past', () => {
  expect(findAnchor(BLOCKS, 200)).toEqual({ blockKey: 'gluten/1', fraction: 0.25 });
});

test('overscrolling above the top anchors at the start', () => {
  expect(findAnchor(BLOCKS, -30)).toEqual({ blockKey: 'title', fraction: 0 });
});

test('an anchor follows its text when the blocks grow', () => {
  const largerBlocks = BLOCKS.map((block) => ({ ...block, height: block.height * 2 }));

  expect(calculateOffset(largerBlocks, findAnchor(BLOCKS, 200))).toBe(400);
});

test.each([
  ['block', 'gluten/7', 100],
  ['section', 'starch/1', 0],
])('an anchor in a removed %s falls back to the enclosing start', (_, blockKey, expectedOffset) => {
  expect(calculateOffset(BLOCKS, { blockKey, fraction: 0.5 })).toBe(expectedOffset);
});
