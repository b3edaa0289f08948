import { PRESERVATIVES, REFERENCE_DATA } from '@test/fixtures/referenceData';

import { isPreservativeLine } from './preservativeLine';

const { ingredientsById } = REFERENCE_DATA;

test.each(PRESERVATIVES.map(({ id }) => id))('%s is in the ingredient list', (ingredientRefId) => {
  expect(isPreservativeLine({ ingredientRefId }, ingredientsById)).toBe(true);
});

test.each([
  'Potassium Sorbate',
  'sorbic acid',
  'Cal. propionate',
  'Sodium benzoate',
  'E282',
  'INS 202',
  'မှိုတားဆေး',
  'မုန့် တာရှည်ခံ ဆေး',
  'ဆောဘိတ်',
])('a custom line named %p is a preservative', (customName) => {
  expect(isPreservativeLine({ customName }, ingredientsById)).toBe(true);
});

test.each(['Polysorbate 60', 'Ascorbic acid', 'Sorbitol', 'Cake 200', 'Strawberry preserve'])(
  'a custom line named %p is not a preservative',
  (customName) => {
    expect(isPreservativeLine({ customName }, ingredientsById)).toBe(false);
  },
);
