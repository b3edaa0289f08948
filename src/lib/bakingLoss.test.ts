import { calculateBakingLoss } from './bakingLoss';

test.each([
  [100, 88, { status: 'ok', lossPct: 12 }],
  [100, 100, { status: 'ok', lossPct: 0 }],
  [100, 100.1, { status: 'baked_exceeds_dough' }],
  [100, 0.01, { status: 'baked_too_small' }],
  [100, 0, { status: 'not_positive' }],
  [0, 0, { status: 'not_positive' }],
])('dough %p g and baked %p g give %p', (doughG, bakedG, expected) => {
  expect(calculateBakingLoss(doughG, bakedG)).toEqual(expected);
});
