import fc from 'fast-check';

import { createFieldSchemas } from '@/hooks/fieldSchemas';
import { createI18n } from '@/i18n/createI18n';
import { buildFormatter } from '@test/fixtures/formatter';
import { buildLine, buildRecipe } from '@test/fixtures/recipes';

import { convertLines, createFormValues, createRecipeSchema } from './recipeForm';

const schema = createRecipeSchema(
  createFieldSchemas(createI18n('en').t, buildFormatter()),
  'No lines',
);

function buildValues(weightG, unitSystem) {
  const recipe = buildRecipe({ lines: [buildLine('bread_flour', weightG)] });
  return createFormValues(recipe, buildFormatter(unitSystem));
}

function withWeightText(values, weightText) {
  return { ...values, lines: [{ ...values.lines[0], weightText }] };
}

test('the schema converts unchanged form values back to the recipe', () => {
  const values = createFormValues(buildRecipe(), buildFormatter());

  expect(schema.validate(values)).toEqual({ value: buildRecipe() });
});

test('an untouched weight is saved unchanged in every unit system', () => {
  const weightsG = fc.double({ min: 0.001, max: 100_000, noNaN: true });
  const unitSystems = fc.constantFrom('metric', 'imperial', 'myanmar');

  fc.assert(
    fc.property(weightsG, unitSystems, (weightG, unitSystem) => {
      const { value } = schema.validate(buildValues(weightG, unitSystem));
      expect(value.lines[0].weightG).toBe(weightG);
    }),
    { seed: 1 },
  );
});

test('a typed weight is converted from the unit of the form', () => {
  const values = withWeightText(buildValues(1000, 'myanmar'), '၅၀');

  expect(schema.validate(values).value.lines[0].weightG).toBe(816.466266);
});

test('the maximum weight is reported in the unit of the form', () => {
  const values = withWeightText({ ...buildValues(1000), weightUnit: 'kg' }, '101');

  expect(schema.validate(values).error.message).toBe('Enter at most 100');
});

test('convertLines rewrites a weight in the new unit', () => {
  const [line] = convertLines(buildValues(125), 'kg', buildFormatter());

  expect(line.weightText).toBe('0.125');
});

test('convertLines keeps invalid text as typed', () => {
  const [line] = convertLines(withWeightText(buildValues(125), '1,5'), 'kg', buildFormatter());

  expect(line.weightText).toBe('1,5');
});
