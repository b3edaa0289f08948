import { createI18n } from '@/i18n/createI18n';
import { createFormatter } from '@/lib/format';
import { scaleRecipe } from '@/lib/scaling';
import { REFERENCE_DATA } from '@test/fixtures/referenceData';
import { createReferenceRecipe, TWO_KG_DOUGH_G } from '@test/fixtures/referenceRecipe';

import { createRecipeDocument } from './recipeDocument';
import { renderHtml } from './renderHtml';
import { renderText } from './renderText';

const PAGE = { language: 'en', appName: 'Mont Saya', date: '10/1/2027', disclaimer: 'Disclaimer.' };
const MARKUP = '<b>A & B</b>';

function createDocument(recipe, options = {}, unitSystem = 'metric') {
  const { t } = createI18n('en');
  const unitLabels = t('common.unit', { returnObjects: true });
  const formatter = createFormatter({ digits: 'latin', unitSystem, unitLabels });
  const context = { t, formatter, language: 'en', referenceData: REFERENCE_DATA };
  return createRecipeDocument(recipe, context, options);
}

function createDosedBatch(preservativePpm) {
  return createReferenceRecipe(TWO_KG_DOUGH_G, {
    preservativeId: 'potassium_sorbate',
    preservativePpm,
  });
}

test('plain text lists the recipe one line at a time', () => {
  const recipe = createReferenceRecipe(TWO_KG_DOUGH_G, { name: 'Loaf', method: 'Mix.\nBake.' });

  expect(renderText(createDocument(recipe), PAGE)).toBe(`Loaf
Bread dough
Pieces: 10
Total weight: 2,000 g
Per piece: 200 g

Ingredients
• Bread flour: 1,250 g · 100.0%
• Water: 750 g · 60.0%
Total: 2,000 g

Method
Mix.
Bake.

Estimates
aW: 1.00 · High
pH: 6.3
Shelf life: Unavailable

Disclaimer.
Mont Saya · 10/1/2027`);
});

test('a recipe of 4 pieces and 500 g scaled to 8 shows 8 and 1,000 g', () => {
  const original = createReferenceRecipe({ bread_flour: 500 }, { yieldCount: 4 });
  const target = { mode: 'count', value: 8 };
  const { recipe, factor } = scaleRecipe(original, target, REFERENCE_DATA.ingredientsById);

  const text = renderText(createDocument(recipe, { scaleFactor: factor }), PAGE);

  expect(text).toContain('Scaled × 2\nPieces: 8\nTotal weight: 1,000 g');
});

test('a name with markup is escaped in the page', () => {
  const recipe = createReferenceRecipe(TWO_KG_DOUGH_G, { name: MARKUP });

  expect(renderHtml(createDocument(recipe), PAGE, '')).toContain(
    '<h1>&#60;b&#62;A &#38; B&#60;/b&#62;</h1>',
  );
});

test('no text of the user reaches the page as markup', () => {
  const lines = [{ id: 'custom', customName: MARKUP, weightG: 100, isFlour: true }];
  const recipe = createReferenceRecipe({}, { name: MARKUP, method: MARKUP, lines });

  expect(renderHtml(createDocument(recipe), PAGE, '')).not.toContain('<b>');
});

test('an over-limit dose is flagged on the page', () => {
  expect(renderHtml(createDocument(createDosedBatch(1500)), PAGE, '')).toContain(
    '<p class="warning">Potassium sorbate: 1,500 ppm is over the GB 2760-2024 limit of 1,000 ppm.</p>',
  );
});

test('a dose within the limit is not flagged', () => {
  expect(createDocument(createDosedBatch(1000)).warnings).toEqual([]);
});

test('the dose is in grams in any unit system', () => {
  const text = renderText(createDocument(createDosedBatch(1000), {}, 'myanmar'), PAGE);

  expect(text).toContain('• Potassium sorbate: 2 g · 1,000 ppm');
});

test('a preservative line is in grams in any unit system', () => {
  const recipe = createReferenceRecipe({ ...TWO_KG_DOUGH_G, calcium_propionate: 2.559 });

  const text = renderText(createDocument(recipe, {}, 'imperial'), PAGE);

  expect(text).toContain('• Calcium propionate: 2.55 g');
});

test('a perishable ingredient is named beside the shelf life', () => {
  const recipe = createReferenceRecipe({ ...TWO_KG_DOUGH_G, whipping_cream: 200 });

  expect(renderText(createDocument(recipe), PAGE)).toContain(
    'Whipping cream (200 g) spoils easily',
  );
});

test('a preservative typed as a custom line is flagged as unchecked', () => {
  const recipe = createReferenceRecipe(TWO_KG_DOUGH_G);
  recipe.lines.push({ id: 'custom', customName: 'E282', weightG: 9, isFlour: false });

  expect(createDocument(recipe).warnings).toEqual([
    expect.stringContaining('Not checked against the limit: E282.'),
  ]);
});
