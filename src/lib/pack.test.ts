import { calculatePackWeight } from './pack';

test.each([
  [{ packAmount: 0.125, packUnit: 'kg' }, 125],
  [{ packAmount: 1, packUnit: 'viss' }, 1632.932532],
  [{ packAmount: 12, packUnit: 'piece', gramsPerPiece: 50 }, 600],
])('%j weighs %p g', (pack, expectedG) => {
  expect(calculatePackWeight(pack)).toBe(expectedG);
});
