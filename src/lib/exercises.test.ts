import fc from 'fast-check';

import { exercises as exerciseTexts } from '../i18n/en/practice.json';
import { EXERCISE_KINDS, generateExercise, getNextKind, gradeAnswer } from './exercises';

const randomValues = fc.array(fc.integer({ min: 0, max: 999 }), { minLength: 3, maxLength: 3 });

function createRandom(thousandths) {
  const remaining = [...thousandths];
  return () => remaining.shift() / 1000;
}

/** Evaluates one side of a step from left to right, with × and ÷ before + and −. */
function evaluateExpression(expression) {
  const terms = expression.replaceAll(',', '').split(/ (?=[+−] )/);
  return terms.reduce((sum, term) => {
    const [first, ...factors] = term.replace(/^[+−] /, '').split(/ (?=[×÷] )/);
    const product = factors.reduce(
      (value, factor) => (factor[0] === '×' ? value * factor.slice(2) : value / factor.slice(2)),
      parseFloat(first),
    );
    return term[0] === '−' ? sum - product : sum + product;
  }, 0);
}

test.each([
  ['hydration', { flourG: 400, waterG: 210 }, 52.5],
  ['twoFlours', { breadFlourG: 600, cakeFlourG: 100, sugarG: 60 }, 8.6],
  ['saltWeight', { flourG: 500, saltPct: 1.2 }, 6],
  ['scaleByCount', { yieldCount: 8, targetCount: 10, butterG: 40 }, 50],
  ['scaleByTotal', { flourG: 500, totalG: 850, targetG: 1275 }, 750],
  ['lossPercent', { doughG: 50, bakedG: 46 }, 8],
  ['doughWeight', { bakedG: 92, lossPct: 8 }, 100],
  ['ppm', { totalG: 1000, doseG: 0.3 }, 300],
  ['dose', { totalG: 1000, ppm: 300 }, 0.3],
])('the smallest %s exercise has the expected answer', (kind, values, answer) => {
  expect(generateExercise(kind, () => 0)).toMatchObject({ values, answer });
});

test.each(EXERCISE_KINDS)('the working of a %s exercise, as shown, gives its answer', (kind) => {
  fc.assert(
    fc.property(randomValues, (thousandths) => {
      const exercise = generateExercise(kind, createRandom(thousandths));
      const [expression] = exerciseTexts[kind].steps.split('\n').at(-1).split(' = ');
      const shownExpression = expression.replace(/{{(\w+)}}/g, (_, name) =>
        exercise.values[name].toFixed(2),
      );
      return gradeAnswer(exercise, evaluateExpression(shownExpression)) === 'correct';
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [8.5714, 8.6, 'correct'],
  [8.5714, 8.57, 'correct'],
  [8.547, 8.55, 'correct'],
  [56.25, 56.3, 'correct'],
  [56.25, 56.2, 'correct'],
  [8.5714, 8.5, 'misrounded'],
  [8.5714, 9, 'misrounded'],
  [8.5714, 8.7, 'incorrect'],
  [60, 60.1, 'incorrect'],
])('for an exact answer of %p to one decimal, %p is %s', (exactAnswer, givenAnswer, expected) => {
  expect(gradeAnswer({ exactAnswer, decimals: 1 }, givenAnswer)).toBe(expected);
});

test('a topic cycles through its own kinds', () => {
  expect([
    getNextKind('ppm', 'hydration'),
    getNextKind('ppm', 'ppm'),
    getNextKind('ppm', 'dose'),
  ]).toEqual(['ppm', 'dose', 'ppm']);
});
