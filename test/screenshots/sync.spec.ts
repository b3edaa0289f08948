import { buildChange, pushChanges, pushRecipes } from '../e2e/support/serverRecords';
import { createReferenceRecipe } from '../fixtures/referenceRecipe';
import { expect, test } from './fixtures';
import { signInWithSampleRecords } from './sampleRecords';

const TEXT = {
  en: { bread: 'Milk bread', bun: 'Coconut bun', mix: 'Knead for 10 minutes.', bake: 'Bake at' },
  my: { bread: 'နို့ပေါင်မုန့်', bun: 'အုန်းသီးပေါင်မုန့်', mix: '10 မိနစ် နယ်ပါ။', bake: 'ဖုတ်ရန် အပူချိန်' },
};
const BREAD_G = { bread_flour: 1000, whole_milk: 550, white_sugar: 140, salt: 16 };
const HOUR_MS = 3_600_000;

test('conflicts', async ({ page, device, language, t, capture }) => {
  const { bread, bun, mix, bake } = TEXT[language];
  const { api } = await device.signIn({ path: null });
  const first = createReferenceRecipe(BREAD_G, { name: bread, method: `${mix}\n${bake} 180 °C` });
  const second = createReferenceRecipe(
    { ...BREAD_G, whole_milk: 600, unsalted_butter: 80 },
    { name: bread, method: `${mix}\n${bake} 190 °C`, sellingPricePerPieceMmk: 800 },
  );
  await pushChanges(api, 'recipes', [
    buildChange('bread', first),
    buildChange('bread', second, new Date(Date.now() - 5 * HOUR_MS)),
    buildChange(
      'bun',
      createReferenceRecipe(BREAD_G, { name: bun }),
      new Date(Date.now() - HOUR_MS),
    ),
    buildChange('bun', null),
  ]);

  await page.goto('/');
  await expect(page.getByTestId('recipe-card')).toHaveCount(2);
  await capture('sync-list-conflict');

  await page.getByTestId('sync-status').click();
  await capture('sync-screen-conflict');

  await page.goto('/recipes/bread');
  await expect(page.getByText(t('sync.conflict.notice'))).toBeVisible();
  await capture('sync-detail-conflict');

  await page.getByRole('button', { name: t('sync.conflict.compare') }).click();
  await capture('sync-conflict', { height: 1300 });

  await page.getByRole('switch').first().click();
  await capture('sync-conflict-whole', { height: 1300 });

  await page
    .getByRole('button', { name: t('sync.conflict.keep') })
    .first()
    .click();
  await capture('sync-conflict-confirm');

  await page.goto('/recipes/bun/conflict');
  await expect(page.getByText(t('sync.conflict.deleted'), { exact: true })).toBeVisible();
  await capture('sync-conflict-deleted');

  await page.goto('/recipes/unknown/conflict');
  await expect(page.getByText(t('sync.conflict.resolvedTitle'))).toBeVisible();
  await capture('sync-conflict-resolved');
});

test('three edits and a deletion', async ({ page, device, language, t, capture }) => {
  const { bread, mix, bake } = TEXT[language];
  const { api } = await device.signIn({ path: null });
  const buildVersion = (fields, ageHours) =>
    buildChange(
      'bread',
      fields && createReferenceRecipe(BREAD_G, { name: bread, ...fields }),
      new Date(Date.now() - ageHours * HOUR_MS),
    );
  await pushChanges(api, 'recipes', [
    buildVersion({ method: `${mix}\n${bake} 180 °C`, sellingPricePerPieceMmk: 800 }, 1),
    buildVersion({ method: `${mix}\n${bake} 190 °C`, sellingPricePerPieceMmk: 1250 }, 2),
    buildVersion({ preservativeId: 'calcium_propionate', preservativePpm: 1500 }, 30),
    buildVersion(null, 3),
  ]);

  await page.goto('/recipes/bread/conflict');
  await expect(page.getByText(t('sync.conflict.deleted'), { exact: true })).toBeVisible();
  await capture('sync-conflict-four-versions', { height: 1800 });
});

test('offline, then rejected', async ({ page, device, language, t, capture }) => {
  await signInWithSampleRecords(device, language);
  device.setApiReachable(false);
  await page.goto('/');
  await expect(page.getByText(t('sync.line.offline'))).toBeVisible();
  await capture('sync-list-offline');

  await page.getByTestId('sync-status').click();
  await capture('sync-screen-offline');

  await page.route(`${device.apiUrl}/sync/push`, (route) => {
    const body = route.request().postDataJSON();
    if (body.recipes) body.recipes.at(-1).revisions[0].content.yieldCount = 0;
    return route.continue({ postData: body });
  });
  device.setApiReachable(true);
  await page
    .getByRole('button', { name: t('sync.syncNow') })
    .last()
    .click();
  await expect(page.getByText(t('sync.summary.rejected.title'))).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await capture('sync-screen-rejected');

  await page.getByText(t('sync.invalidRecord')).click();
  await capture('sync-detail-rejected');
});

test('a large first sync', async ({ page, device, language, t, capture }) => {
  const { api } = await device.signIn({ path: null });
  const recipe = createReferenceRecipe(BREAD_G, { name: TEXT[language].bread });
  await pushRecipes(api, Array(800).fill(recipe));
  await page.route(/\/sync\/pull\?since=/, () => undefined);

  await page.goto('/');
  await expect(page.getByTestId('download-progress')).toBeVisible();
  await capture('sync-list-progress');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/sync');
  await expect(page.getByText(t('sync.summary.synced.title'))).toBeVisible();
  await capture('sync-screen-synced');
});

test('deleting the account', async ({ page, device, t, capture }) => {
  await device.signIn({ path: '/settings' });
  await page.getByRole('button', { name: t('sync.deleteAccount.row') }).click();
  await capture('sync-delete-account');

  await device.goOffline();
  await page.getByRole('button', { name: t('sync.deleteAccount.confirm') }).click();
  await expect(page.getByText(t('sync.deleteAccount.offline'))).toBeVisible();
  await capture('sync-delete-account-offline');

  await device.goOnline();
  await page.reload();
  await page.getByRole('button', { name: t('sync.deleteAccount.row') }).click();
  await page.getByRole('button', { name: t('sync.deleteAccount.confirm') }).click();
  await expect(page.getByText(t('auth.welcome.account_deleted'))).toBeVisible();
  await capture('auth-welcome-account-deleted');
});
