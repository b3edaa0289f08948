import { insertParagraph } from './insertParagraph';

test.each([
  ['One two\n\nThree', 2, 'One two\n\nNEW\n\nThree'],
  ['One\n\nTwo', 4, 'One\n\nNEW\n\nTwo'],
  ['One', Infinity, 'One\n\nNEW'],
  ['', 0, 'NEW'],
])('inserting into %j at index %d gives %j', (source, cursorIndex, expectedText) => {
  expect(insertParagraph(source, cursorIndex, 'NEW')).toBe(expectedText);
});
