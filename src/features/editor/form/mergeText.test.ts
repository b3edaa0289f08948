import { mergeText } from './mergeText';

/** Each letter stands for one paragraph. */
const toParagraphs = (letters) => [...letters].join('\n\n');

test.each([
  ['distant edits are both kept', 'Abcd', 'abcD', 'AbcD'],
  ['adjacent edits are both kept', 'aBcd', 'abCd', 'aBCd'],
  ['insertions at different lines are both kept', 'axbcd', 'abcyd', 'axbcyd'],
  ["the colleague's deletion is kept", 'Abcd', 'abc', 'Abc'],
  ['the typed edit of one paragraph takes precedence', 'aXcd', 'aYcD', 'aXcD'],
  ['a typed edit outlasts the deletion of its paragraph', 'aBcd', 'acd', 'aBcd'],
  ['an insertion made by both appears once', 'abxcd', 'abxcd', 'abxcd'],
])('%s', (_title, typed, latest, expected) => {
  const merged = mergeText(toParagraphs('abcd'), toParagraphs(typed), toParagraphs(latest));

  expect(merged).toBe(toParagraphs(expected));
});
