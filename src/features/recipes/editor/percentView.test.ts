import fc from 'fast-check';

import { buildFormatter } from '@test/fixtures/formatter';
import { buildLine, buildRecipe } from '@test/fixtures/recipes';
import { REFERENCE_DATA } from '@test/fixtures/referenceData';

import {
  changeBasis,
  convertToPercentView,
  convertToWeightView,
  readFormulaLines,
} from './percentView';
import { createFormValues } from './recipeForm';

const { ingredientsById } = REFERENCE_DATA;

function buildPercentView(lines, formatter = buildFormatter()) {
  return convertToPercentView(createFormValues(buildRecipe({ lines }), formatter), formatter);
}

function readWeights(values) {
  return readFormulaLines(values, ingredientsById).map((line) => line.weightG);
}

test('switching views and bases changes no weight in any unit system', () => {
  const weightsG = fc.array(fc.double({ min: 0.001, max: 100_000, noNaN: true }), { minLength: 1 });
  const unitSystems = fc.constantFrom('metric', 'imperial', 'myanmar');

  fc.assert(
    fc.property(weightsG, unitSystems, (expectedWeightsG, unitSystem) => {
      const formatter = buildFormatter(unitSystem);
      const lines = expectedWeightsG.map((weightG, index) =>
        buildLine(index % 3 === 0 ? 'bread_flour' : 'water', weightG),
      );
      const flourView = buildPercentView(lines, formatter);
      const doughView = { ...flourView, ...changeBasis(flourView, 'dough', formatter) };

      const weightView = convertToWeightView(doughView, formatter, ingredientsById);

      expect(readWeights(weightView)).toEqual(expectedWeightsG);
    }),
    { seed: 7 },
  );
});

test('a changed percentage leaves the other weights unrounded', () => {
  const values = buildPercentView([
    buildLine('bread_flour', 333),
    buildLine('water', 200),
    buildLine('instant_yeast', 1.234),
  ]);

  values.lines[1].percentText = '70';

  expect(readWeights(values)).toEqual([333, 233.1, 1.234]);
});

test('a preservative line rounds down', () => {
  const values = buildPercentView([
    buildLine('bread_flour', 1000),
    buildLine('calcium_propionate', 1),
  ]);

  expect(readWeights({ ...values, baseText: '1259' })).toEqual([1259, 1.25]);
});
