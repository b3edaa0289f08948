import { FLOUR_CHAPTER } from '@test/fixtures/chapters';

import { createExcerpt, indexChapter, searchEntries } from './searchBook';

function findBlockKeys(query) {
  return searchEntries(indexChapter(FLOUR_CHAPTER), query).map((entry) => entry.blockKey);
}

test('a query matches whatever its spacing', () => {
  expect(findBlockKeys('ဂလူတင်သည်')).toEqual(['gluten/1']);
});

test('a query typed in Zawgyi matches', () => {
  expect(findBlockKeys('မုန္႔သား')).toEqual(['gluten/1']);
});

test.each([' ', '/images', '{#'])('%p matches nothing', (query) => {
  expect(findBlockKeys(query)).toEqual([]);
});

test('a matching heading comes before earlier text', () => {
  const entries = indexChapter({ ...FLOUR_CHAPTER, bodyMy: 'Salt first\n\n## Salt {#salt}' });

  expect(searchEntries(entries, 'salt')[0].blockKey).toBe('salt/0');
});

test('an excerpt marks the whole words that the query touches', () => {
  expect(createExcerpt('a b c d e warm water rises', 'rm wat')).toEqual({
    before: '… b c d e ',
    match: 'warm water',
    after: ' rises',
  });
});
