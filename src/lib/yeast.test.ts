import { convertYeast } from './yeast';

test.each([
  [30, 'fresh', 'instant', 9.9],
  [30, 'fresh', 'active_dry', 12],
  [10, 'instant', 'active_dry', 12.1],
  [10, 'instant', 'fresh', 30.3],
  [0.1, 'fresh', 'instant', 0.033],
])('%d g of %s yeast as %s is %d g', (weightG, fromType, toType, expectedG) => {
  expect(convertYeast(weightG, fromType, toType)).toBe(expectedG);
});
