import { parseMethodSteps } from './method';

test.each([
  ['1. Mix', { number: '1', text: 'Mix' }],
  ['12) Bake', { number: '12', text: 'Bake' }],
  ['၁။နယ်ပါ', { number: '၁', text: 'နယ်ပါ' }],
  ['1.5 kg of dough per tray', { text: '1.5 kg of dough per tray' }],
  ['Filling:', { text: 'Filling:' }],
])('parses the line %s', (line, expectedStep) => {
  expect(parseMethodSteps(line)).toEqual([expectedStep]);
});

test('skips blank lines and carriage returns', () => {
  expect(parseMethodSteps('Mix\r\n\r\n  \nBake')).toEqual([{ text: 'Mix' }, { text: 'Bake' }]);
});
