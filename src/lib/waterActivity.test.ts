import { REFERENCE_DATA } from '@test/fixtures/referenceData';
import { createReferenceLines, LEAN_BREAD_G, SHORTBREAD_G } from '@test/fixtures/referenceRecipe';

import { resolveComposition } from './composition';
import {
  assessWaterActivity,
  estimateWaterActivity,
  getAwBand,
  rankAwContributions,
} from './waterActivity';

function createSyrup(sugarG, waterG) {
  return [
    { weightG: sugarG, waterPct: 0, groverE: 1 },
    { weightG: waterG, waterPct: 100, groverE: 0 },
  ];
}

function createCustomLine(weightG, values = {}) {
  return { id: 'custom', customName: 'Custom', weightG, isFlour: false, ...values };
}

function resolveLines(lines) {
  return resolveComposition(lines, REFERENCE_DATA.ingredientsById);
}

describe('estimateWaterActivity', () => {
  test("follows Grover's equation", () => {
    expect(estimateWaterActivity(createSyrup(200, 100))).toBeCloseTo(0.858, 10);
  });

  test('clamps pure water to 1', () => {
    expect(estimateWaterActivity(createSyrup(0, 100))).toBe(1);
  });

  test('gives 0.6 for a mix beyond the vertex of the parabola', () => {
    expect(estimateWaterActivity(createSyrup(3000, 100))).toBe(0.6);
  });

  test('returns null without water', () => {
    expect(estimateWaterActivity(createSyrup(100, 0))).toBeNull();
  });

  test('takes the baking loss from the water', () => {
    expect(estimateWaterActivity(createSyrup(100, 100), 25)).toBeCloseTo(0.858, 10);
  });

  test('gives 0.6 if the baking loss removes all water', () => {
    expect(estimateWaterActivity(createSyrup(100, 100), 60)).toBe(0.6);
  });
});

test.each([
  [0.84, 'green'],
  [0.85, 'amber'],
  [0.94, 'amber'],
  [0.95, 'red'],
])('aW %p is in the %s band', (aw, expected) => {
  expect(getAwBand(aw)).toBe(expected);
});

describe('assessWaterActivity', () => {
  test('a custom flour with 0% water has no water', () => {
    const lines = [createCustomLine(1000, { waterPct: 0 })];

    expect(assessWaterActivity(resolveLines(lines)).status).toBe('no_water');
  });

  test('a recipe of custom lines without values has no values', () => {
    expect(assessWaterActivity(resolveLines([createCustomLine(1000)])).status).toBe('no_values');
  });

  test('a custom line with values is included', () => {
    const lines = [
      ...createReferenceLines({ water: 100 }),
      createCustomLine(200, { waterPct: 0, groverE: 1 }),
    ];

    expect(assessWaterActivity(resolveLines(lines))).toMatchObject({ aw: 0.86, excludedLines: [] });
  });

  test('a line whose ingredient is missing from the reference data is excluded', () => {
    const lines = createReferenceLines({ water: 100, missing: 1 });

    expect(assessWaterActivity(resolveLines(lines)).excludedLines).toMatchObject([
      { id: 'missing' },
    ]);
  });

  test('exactly 5% excluded is not partial', () => {
    const lines = [...createReferenceLines({ water: 95 }), createCustomLine(5)];

    expect(assessWaterActivity(resolveLines(lines))).toMatchObject({ isPartial: false });
  });

  test('a partial figure is never green', () => {
    const lines = [...createReferenceLines(SHORTBREAD_G), createCustomLine(200)];

    expect(assessWaterActivity(resolveLines(lines))).toMatchObject({
      aw: 0.8,
      band: 'amber',
      isPartial: true,
    });
  });
});

test('rankAwContributions lists the largest effect first and omits water', () => {
  const contributions = rankAwContributions(resolveLines(createReferenceLines(LEAN_BREAD_G)));

  expect(contributions.map(({ line, sharePct }) => [line.id, Math.round(sharePct)])).toEqual([
    ['salt', 52],
    ['bread_flour', 47],
    ['instant_yeast', 0],
  ]);
});
