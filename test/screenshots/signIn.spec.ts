import { readSignInCode } from '../e2e/fixtures';
import { enterWrongCodes, requestCode } from '../e2e/signInSteps';
import { test } from './fixtures';

test('welcome and code', async ({ page, t, phone, capture }) => {
  await page.goto('/');
  await page.getByLabel(t('auth.welcome.phoneLabel')).waitFor();
  await capture('auth-welcome');
  await page.getByRole('button', { name: t('auth.welcome.sendCode') }).click();
  await capture('auth-welcome-error');
  await requestCode(page, t, phone);
  await capture('auth-code');
  const code = await readSignInCode(phone);
  await enterWrongCodes(page, t, code, 1);
  await capture('auth-code-wrong');
  await page.getByLabel(t('auth.code.label')).clear();
  await enterWrongCodes(page, t, code, 4);
  await capture('auth-code-locked');
});

test('disclaimer, More and settings', async ({ page, t, device, capture }) => {
  await device.signIn({ hasAcceptedDisclaimer: false });
  const acceptButton = page.getByRole('button', { name: t('auth.disclaimer.accept') });
  await acceptButton.waitFor();
  await capture('auth-disclaimer');
  await acceptButton.click();
  await page.getByRole('tab', { name: t('shell.tabs.more') }).click();
  await capture('more', { height: 1100 });
  await page.getByText(t('settings.title'), { exact: true }).click();
  await capture('settings');
  await page.getByText(t('settings.signOut')).click();
  await capture('settings-sign-out');
  await page.goto('/disclaimer');
  await page.getByRole('heading', { name: t('auth.disclaimer.title') }).waitFor();
  await capture('settings-disclaimer');
  await page.goto('/no-such-page');
  await page.getByText(t('shell.notFound.title')).waitFor();
  await capture('not-found');
});
