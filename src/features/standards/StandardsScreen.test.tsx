import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressText, typeText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';

async function searchStandards(query) {
  await renderApp({ url: '/standards' });
  await typeText('Additive or INS number', query);
}

/** FlashList recycles its cells, so their order in the tree is not the displayed order. */
function getRow(category) {
  return screen.getAllByTestId('standard-row').find((row) => within(row).queryByText(category));
}

test('a row shows the category and the maximum use', async () => {
  await searchStandards('INS 202');

  expect(getRow('Bread')).toHaveTextContent(
    'Sorbic acid, potassium sorbateBread1 g/kg1,000 ppmINS 200, 202 · as sorbic acid',
  );
});

test('a category filter leaves that category’s row, with its status and note', async () => {
  await searchStandards('dehydro');

  fireEvent.press(screen.getByRole('radio', { name: 'Bread' }));
  await advanceTime();

  expect(screen.getByTestId('standard-row')).toHaveTextContent(
    /Not permitted.*ended on 2025-02-08/,
  );
});

test('another standard lists its own rows', async () => {
  await searchStandards('INS 202');

  await pressText('Codex GSFA (CXS 192-1995)');

  expect(screen.getByTestId('standard-row')).toHaveTextContent(/SorbatesBakery wares/);
});

test('with all standards chosen, a row names its standard', async () => {
  await searchStandards('INS 202');

  await pressText('All standards');

  expect(getRow('Bakery wares')).toHaveTextContent(/Codex GSFA/);
});

test('a search that only the filters leave empty can be widened', async () => {
  await searchStandards('natamycin');
  await pressText('EU Regulation 1333/2008 Annex II');

  await pressText('Search all standards');

  expect(getRow('Pastries and cakes')).toHaveTextContent(/Natamycin/);
});

test('the table names its version date', async () => {
  await renderApp({ url: '/standards' });

  expect(screen.getByText(/GB 2760, 2024 \(issued 2024-02-08/)).toBeOnTheScreen();
});

test('a row opens its source', async () => {
  await searchStandards('INS 202');

  fireEvent.press(getRow('Bread'));
  await advanceTime();

  expect(screen.getByText('GB 2760-2024, Table A.1, PDF page 104')).toBeOnTheScreen();
});

test('in Burmese the category and the basis are Burmese', async () => {
  await renderApp({ url: '/standards', settings: { language: 'my' } });

  await typeText('အမည် သို့မဟုတ် INS', 'INS 202');

  expect(getRow('ပေါင်မုန့်')).toHaveTextContent(/Sorbic acid အဖြစ် တွက်သည်/);
});

test('an additive that is not listed is not presented as permitted', async () => {
  await searchStandards('borax');

  expect(screen.getByText(/missing from this table may still be banned/)).toBeOnTheScreen();
});

test('before the first download it offers a retry', async () => {
  const services = createTestServices();
  services.setOnline(false);

  await renderApp({ url: '/standards', services });

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
});

test('the version above the table reads in Burmese', async () => {
  await renderApp({ url: '/standards', settings: { language: 'my' } });

  expect(screen.getByText(/2025-02-08 မှစ၍ အာဏာတည်/)).toBeOnTheScreen();
});

test('an entry’s version and source read in Burmese', async () => {
  await renderApp({ url: '/standards', settings: { language: 'my' } });

  fireEvent.press(screen.getAllByTestId('standard-row')[0]);
  await advanceTime();

  expect(screen.getByText(/2025-02-08 မှစ၍ အာဏာတည်/)).toBeOnTheScreen();
  expect(screen.getByText(/ဇယား A\.1/)).toBeOnTheScreen();
});
