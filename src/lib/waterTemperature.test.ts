import { calculateWaterTemperature, planWater } from './waterTemperature';

const HOT_BAKERY = { targetC: 26, roomC: 32, flourC: 31, frictionC: 12 };

test('a straight dough has three temperature factors', () => {
  expect(calculateWaterTemperature(HOT_BAKERY)).toBe(3);
});

test('a preferment is a fourth factor, also at 0 °C', () => {
  expect(calculateWaterTemperature({ ...HOT_BAKERY, prefermentC: 0 })).toBe(29);
});

test('ice replaces part of the water', () => {
  expect(planWater(3, 30, 1200)).toEqual({ status: 'add_ice', iceG: 295, tapWaterG: 905 });
});

test('the latent heat of ice reaches a required temperature below 0 °C', () => {
  expect(planWater(-14, 30, 1000)).toEqual({ status: 'add_ice', iceG: 400, tapWaterG: 600 });
});

test.each([
  [30, 'use_tap_water'],
  [45, 'warm_water'],
  [46, 'too_hot'],
  [-81, 'unreachable'],
])('a required %d °C with tap water at 30 °C gives %s', (requiredC, status) => {
  expect(planWater(requiredC, 30, 1000)).toEqual({ status });
});
