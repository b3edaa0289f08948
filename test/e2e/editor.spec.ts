import path from 'node:path';

import type { APIRequestContext } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/paths';
import { createReferenceRecipe, POUND_CAKE_G } from '../fixtures/referenceRecipe';
import { expect, test } from './fixtures';
import { signInWithRecipe } from './support/records';

// Tests share one database, so this is an entry that no other test checks a dose against.
const CAKE_PROPIONATE_ENTRY_ID = 'gb-280-07-02';
const IMAGE_FILE = path.join(ROOT_DIRECTORY, 'assets', 'icon.png');

const SUPPLIER = {
  name: 'Example Mill',
  city: 'Bago',
  address: null,
  categories: ['flour'],
  products: 'Bread flour',
  contact: '01 212345',
};

async function updateRecord(
  api: APIRequestContext,
  collection: string,
  id: string,
  changes: object,
) {
  const records = await (await api.get(`/editor/${collection}`)).json();
  const record = records.find((candidate: { id: string }) => candidate.id === id);
  await api.put(`/editor/${collection}/${id}`, { data: { ...record, ...changes } });
}

test("an editor lowers a limit and a baker's recipe gets a warning", async ({
  page,
  device,
  openDevice,
}) => {
  const cake = createReferenceRecipe(POUND_CAKE_G, {
    productType: 'butter_cake',
    preservativeId: 'sodium_propionate',
    preservativePpm: 2000,
  });
  await signInWithRecipe(device, cake);
  await expect(page.getByTestId('estimate-panel')).toBeVisible();
  await expect(page.getByTestId('preservative-warning')).toHaveCount(0);
  await device.goOffline();

  const editor = await openDevice();
  const { api } = await editor.signIn({ role: 'editor', path: '/more' });
  await editor.page.getByText('Editor mode').click();
  await editor.page.getByText('Additive limits by food').click();
  await editor.page.getByRole('searchbox').fill('calcium propionate');
  await editor.page.getByText('GB 2760 · 07.02 Pastries and cakes').click();
  await editor.page.getByLabel('Limit', { exact: true }).fill('1.2');
  await editor.page.getByRole('button', { name: 'Save' }).click();
  await expect(editor.page.getByText('1.2 g/kg')).toBeVisible();
  await device.goOnline();

  await expect(page.getByTestId('preservative-warning')).toContainText('limit of 1,200 ppm');
  await updateRecord(api, 'standards', CAKE_PROPIONATE_ENTRY_ID, { maxUseGPerKg: 2.5 });
});

test('a recipe keeps an ingredient that an editor archived', async ({
  page,
  device,
  openDevice,
}) => {
  const { api } = await (await openDevice()).signIn({ role: 'editor', path: null });
  await api.post('/editor/ingredients/soy_lecithin/archive');

  await signInWithRecipe(
    device,
    createReferenceRecipe({ bread_flour: 1000, water: 600, soy_lecithin: 5 }),
  );

  await expect(page.getByTestId('recipe-line').last()).toContainText('Soy lecithin');
  await api.post('/editor/ingredients/soy_lecithin/restore');
});

test("a stale edit is merged with a colleague's change", async ({ page, device }) => {
  const { api } = await device.signIn({ role: 'editor', path: null });
  const { id } = await (await api.post('/editor/suppliers', { data: SUPPLIER })).json();
  await page.goto(`/editor/suppliers/${id}`);
  await page.getByLabel('Products').fill('Cake flour');
  await updateRecord(api, 'suppliers', id, { city: 'Pyay' });

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Keep my changes' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page).toHaveURL(/\/editor\/suppliers$/);
  const suppliers = await (await api.get('/suppliers?city=Pyay')).json();
  expect(suppliers).toMatchObject([{ id, products: 'Cake flour', version: 3 }]);
  await api.post(`/editor/suppliers/${id}/archive`);
});

test('saving again after a lost response creates one supplier', async ({ page, device }) => {
  const { api } = await device.signIn({ role: 'editor', path: '/editor/suppliers/new' });
  await page.getByLabel('Name', { exact: true }).fill(SUPPLIER.name);
  await page.getByLabel('City').fill('Dawei');
  await page.getByLabel('Phone number').fill(SUPPLIER.contact);
  await page.getByRole('checkbox', { name: 'Flour' }).click();
  await page.getByLabel('Products').fill(SUPPLIER.products);
  await page.route(`${device.apiUrl}/editor/suppliers`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Offline — try again')).toBeVisible();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page).toHaveURL(/\/editor\/suppliers$/);
  const suppliers = await (await api.get('/suppliers?city=Dawei')).json();
  expect(suppliers).toHaveLength(1);
  await api.post(`/editor/suppliers/${suppliers[0].id}/archive`);
});

test('an uploaded image appears in the preview of a chapter', async ({ page, device }) => {
  await device.signIn({ role: 'editor', path: '/editor/chapters/new' });

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add image' }).click();
  await (await fileChooser).setFiles(IMAGE_FILE);
  await expect(page.getByLabel('Text in Burmese')).toHaveValue(/^!\[Caption\]\(\/images\/\w+\)$/);
  await page.getByRole('button', { name: 'Preview' }).click();

  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1024);
});

test('a deep link into editor mode sends a user to More', async ({ page, device }) => {
  await device.signIn({ path: '/editor/standards' });

  await expect(page).toHaveURL(/\/more$/);
});
