import { createFileName } from './fileName';

test.each([
  ['Milk bread', 'Milk-bread.pdf'],
  ['နို့ပေါင်မုန့်', 'နို့ပေါင်မုန့်.pdf'],
  ['../50% rye?', '50-rye.pdf'],
  ['🍞', 'Mont-Saya.pdf'],
])('the title %p becomes %p', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('a long Burmese title fits the 255 bytes of a file name', () => {
  expect(Buffer.byteLength(createFileName('မ'.repeat(200), 'pdf'))).toBe(184);
});
