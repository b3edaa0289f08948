import { expect, readSignInCode, test } from './fixtures';
import { enterCode, enterWrongCodes, requestCode } from './signInSteps';

test('a new baker signs in, accepts the disclaimer and sees no recipes', async ({
  page,
  t,
  phone,
}) => {
  await page.goto('/');
  await requestCode(page, t, phone);
  await enterCode(page, t, await readSignInCode(phone));

  await page.getByRole('button', { name: 'I understand and accept' }).click();

  await expect(page.getByText('No recipes yet')).toBeVisible();
});

test('acceptance 8: five wrong codes lock the code until a new one is sent', async ({
  page,
  t,
  phone,
}) => {
  test.slow();
  await page.goto('/');
  await requestCode(page, t, phone);

  await enterWrongCodes(page, t, await readSignInCode(phone), 5);

  await expect(page.getByText('Code locked')).toBeVisible();
  await expect(page.getByText(/New code in \d+ s/)).toBeVisible();
  await page.getByRole('button', { name: 'Send a new code' }).click({ timeout: 90_000 });
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await enterCode(page, t, await readSignInCode(phone));
  await expect(page.getByText('Before you bake')).toBeVisible();
});

test('a deep link opens no calculator until the disclaimer is accepted', async ({
  page,
  device,
}) => {
  await device.signIn({ path: '/recipes/new', hasAcceptedDisclaimer: false });

  await expect(page.getByText('Before you bake')).toBeVisible();
});

test('accepting the disclaimer is saved on the profile', async ({ page, device }) => {
  const { api } = await device.signIn({ hasAcceptedDisclaimer: false });

  await page.getByRole('button', { name: 'I understand and accept' }).click();

  const getAcceptedAt = async () => (await (await api.get('/profile')).json()).disclaimerAcceptedAt;
  await expect.poll(getAcceptedAt).not.toBeNull();
});

test('signing out returns to the welcome screen', async ({ page, device }) => {
  await device.signIn({ path: '/settings' });

  await page.getByText('Sign out').click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();

  await expect(page.getByLabel('Phone number')).toBeVisible();
});
