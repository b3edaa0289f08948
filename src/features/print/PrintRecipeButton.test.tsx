import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPriceContent } from '@test/fixtures/records';
import { createReferenceRecipe } from '@test/fixtures/referenceRecipe';
import { pressButton, pressText, typeText } from '@test/interactions';
import { openRecipe } from '@test/openRecipe';

const WEIGHTS_G = { bread_flour: 1000, water: 600 };

async function openPrintSheet(overrides = {}) {
  const app = await openRecipe(createReferenceRecipe(WEIGHTS_G, overrides));
  await act(async () =>
    app.user.prices.savePrice(buildPriceContent({ ingredientKey: 'ref:bread_flour' })),
  );
  await pressButton('Print or share');
  return app.services;
}

function getLastContent(output) {
  return output.mock.lastCall[0];
}

test('the page embeds the Burmese font and is A4', async () => {
  const { printing } = await openPrintSheet();

  await pressText('Print');

  expect(getLastContent(printing.printHtml)).toMatch(
    /font-family: Myanmar; font-weight: 400; src: url\(data:font\/ttf;base64,Rk9OVA==\)[^]*size: A4/,
  );
});

test('the PDF is titled after the recipe', async () => {
  const { printing } = await openPrintSheet({ name: 'Milk bread' });

  await pressText('Share as PDF');

  expect(printing.sharePdf).toHaveBeenCalledWith(expect.any(String), 'Milk bread');
});

test('costs are left out by default', async () => {
  const { printing } = await openPrintSheet();

  await pressText('Share as text');

  expect(getLastContent(printing.shareText)).not.toContain('MMK');
});

test('costs are included when chosen', async () => {
  const { printing } = await openPrintSheet();
  await pressText('Include costs');

  await pressText('Share as text');

  expect(getLastContent(printing.shareText)).toContain('Bread flour: 1,000 g · 100.0% · 3,000 MMK');
});

test.each([
  ['Print', 'printHtml'],
  ['Share as text', 'shareText'],
])('%s carries the disclaimer', async (label, output) => {
  const { printing } = await openPrintSheet();

  await pressText(label);

  expect(getLastContent(printing[output])).toContain('for education and planning only');
});

test('printing works offline', async () => {
  const services = await openPrintSheet();
  await act(async () => services.setOnline(false));

  await pressText('Print');

  expect(services.printing.printHtml).toHaveBeenCalledTimes(1);
});

test('a failure is shown in the sheet', async () => {
  const { printing } = await openPrintSheet();
  printing.sharePdf.mockRejectedValue(new Error('ENOSPC'));

  await pressText('Share as PDF');

  expect(screen.getByText(/That did not work/)).toBeOnTheScreen();
});

test('the Scale sheet shares the scaled batch with its scaled dose', async () => {
  const dose = { preservativeId: 'calcium_propionate', preservativePpm: 2000 };
  const { services } = await openRecipe(createReferenceRecipe(WEIGHTS_G, dose));
  await pressButton('Scale');
  await typeText('Target pieces', '20');
  fireEvent.press(screen.getAllByRole('button', { name: 'Print or share' }).at(-1));

  await pressText('Share as text');

  expect(getLastContent(services.printing.shareText)).toMatch(
    /Pieces: 20\nTotal weight: 3,200 g[^]*Calcium propionate: 6\.4 g/,
  );
});
