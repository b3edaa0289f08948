import { calculateDoseG, calculatePpm } from './preservativeDose';

test('3 g in 2,000 g is 1,500 ppm', () => {
  expect(calculatePpm(3, 2000)).toBe(1500);
});

test('grams from a target ppm round down to 0.01 g', () => {
  expect(calculateDoseG(1000, 1579.7)).toBe(1.57);
});

test('a dose below 0.01 g does not become 0', () => {
  expect(calculateDoseG(1000, 4.567)).toBe(0.0045);
});

test('a dose saved as ppm gives back the grams that were entered', () => {
  expect(calculateDoseG(calculatePpm(3, 1948), 1948)).toBe(3);
});
