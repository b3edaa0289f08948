import { roundDown, roundHalfUp } from './rounding';

test.each([
  [1.45, 1, 1.5],
  [1.005, 2, 1.01],
  [958.333, 1, 958.3],
  [2.5, 0, 3],
])('roundHalfUp(%p, %p) returns %p', (value, decimals, expected) => {
  expect(roundHalfUp(value, decimals)).toBe(expected);
});

test.each([
  [62.99999999999999, 0, 63],
  [0.259, 2, 0.25],
  [0.29, 2, 0.29],
])('roundDown(%p, %p) returns %p', (value, decimals, expected) => {
  expect(roundDown(value, decimals)).toBe(expected);
});
