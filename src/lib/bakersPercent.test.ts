import { buildLine } from '@test/fixtures/recipes';

import { calculateBakersPercents } from './bakersPercent';

test('percentages are relative to the sum of the flour lines', () => {
  const lines = [
    buildLine('bread_flour', 800),
    buildLine('rye_flour', 200),
    buildLine('water', 650),
  ];

  expect(calculateBakersPercents(lines)).toEqual([80, 20, 65]);
});

test('a percentage rounds half up to one decimal', () => {
  const lines = [buildLine('bread_flour', 1000), buildLine('salt', 14.5)];

  expect(calculateBakersPercents(lines)).toEqual([100, 1.5]);
});

test('a custom line with isFlour counts as flour', () => {
  const lines = [{ customName: 'ရွှေဂျုံ', weightG: 500, isFlour: true }, buildLine('water', 300)];

  expect(calculateBakersPercents(lines)).toEqual([100, 60]);
});

test('the result is null without a flour line', () => {
  expect(calculateBakersPercents([buildLine('water', 600)])).toBeNull();
});
