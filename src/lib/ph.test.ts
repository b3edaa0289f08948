import { estimatePh } from './ph';

test('averages the hydrogen-ion concentration by weight', () => {
  const components = [
    { weightG: 900, ph: 7 },
    { weightG: 100, ph: 3 },
  ];

  expect(estimatePh(components)).toBe(4);
});

test('ignores the weight of components without a pH', () => {
  const components = [
    { weightG: 900, ph: null },
    { weightG: 100, ph: 3 },
  ];

  expect(estimatePh(components)).toBe(3);
});

test('returns null if no component has a pH', () => {
  expect(estimatePh([{ weightG: 100, ph: null }])).toBeNull();
});
