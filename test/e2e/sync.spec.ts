import { buildRecipeContent } from '../fixtures/records';
import { expect, test, type Device } from './fixtures';
import { editWeight, getRecipeCard, getRecipeLine } from './recipeSteps';
import { pushRecipes } from './support/serverRecords';

const getSyncState = ({ page }: Device) =>
  page.getByTestId('recipe-sync-state').filter({ visible: true });

/** Ends on the recipe's detail screen, and returns the account's number. */
async function signInWithSyncedRecipe(device: Device) {
  const { api, phone } = await device.signIn({ path: null });
  await pushRecipes(api, [buildRecipeContent()]);
  await device.page.goto('/');
  await getRecipeCard(device.page, 'Milk bread').click();
  return phone;
}

async function openRecipeOn(device: Device, phone: string) {
  await device.signIn({ phone });
  await getRecipeCard(device.page, 'Milk bread').click();
  return device;
}

test('acceptance 7: an offline edit syncs and appears on a second device', async ({
  device,
  openDevice,
  t,
}) => {
  const phone = await signInWithSyncedRecipe(device);
  await device.goOffline();
  await editWeight(device.page, t, 'Water', '650');
  await expect(getSyncState(device)).toHaveText('Saved on this phone');

  await device.goOnline();

  await expect(getSyncState(device)).toHaveText('Synced');
  const secondDevice = await openRecipeOn(await openDevice(), phone);
  await expect(getRecipeLine(secondDevice.page, 'Water')).toContainText('650');
});

test('an edit appears on a second device that is already open', async ({
  device,
  openDevice,
  t,
}) => {
  const secondDevice = await openRecipeOn(await openDevice(), await signInWithSyncedRecipe(device));

  await editWeight(device.page, t, 'Water', '650');

  await expect(getRecipeLine(secondDevice.page, 'Water')).toContainText('650');
});

test('a choice on one device ends the conflict on both', async ({
  page,
  device,
  openDevice,
  t,
}) => {
  const secondDevice = await openRecipeOn(await openDevice(), await signInWithSyncedRecipe(device));
  await device.goOffline();
  await editWeight(device.page, t, 'Water', '650');
  await editWeight(secondDevice.page, t, 'Water', '700');
  await device.goOnline();
  await expect(getSyncState(secondDevice)).toHaveText('Needs a choice');

  await page.getByRole('button', { name: 'Compare versions' }).click();
  const version = page.getByTestId('version-card').filter({ hasText: '650 g' });
  await version.getByRole('button', { name: 'Keep this version' }).click();
  await page.getByRole('button', { name: 'Yes, keep it' }).click();

  await expect(getSyncState(secondDevice)).toHaveText('Synced');
  await expect(getRecipeLine(secondDevice.page, 'Water')).toContainText('650');
});

test('acceptance 11: deleting the account signs out and leaves nothing', async ({
  page,
  device,
  openDevice,
  t,
}) => {
  const { api, phone, profile } = await device.signIn({ path: null });
  await pushRecipes(
    api,
    ['Bread', 'Bun', 'Cake'].map((name) => buildRecipeContent({ name })),
  );
  const secondDevice = await openDevice();
  await secondDevice.signIn({ phone });
  await expect(secondDevice.page.getByTestId('recipe-card')).toHaveCount(3);
  await page.goto('/');
  await expect(page.getByTestId('recipe-card')).toHaveCount(3);

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  for (const { page: devicePage } of [device, secondDevice]) {
    await expect(devicePage.getByText(t('auth.welcome.account_deleted'))).toBeVisible();
    const storageKeys = await devicePage.evaluate(() => Object.keys(localStorage));
    expect(storageKeys.filter((key) => key.includes(profile.id))).toEqual([]);
  }
  await device.signIn({ phone });
  await expect(page.getByText('No recipes yet')).toBeVisible();
});
