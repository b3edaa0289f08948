import { expect, test } from './fixtures';
import { serveError, serveJson } from './responses';

test('editor lists', async ({ page, device, t, capture }) => {
  await device.signIn({ role: 'editor', path: '/editor' });
  await expect(page.getByText(t('editor.reachesUsers'))).toBeVisible();
  await capture('editor-home');

  for (const collection of ['standards', 'shelf-life-rules', 'guide', 'ingredients', 'chapters']) {
    await page.goto(`/editor/${collection}`);
    await expect(page.getByRole('searchbox')).toBeVisible();
    await capture(`editor-list-${collection}`);
  }

  await page.getByRole('searchbox').fill('zzz');
  await capture('editor-list-no-results');
  await page.getByRole('button', { name: t('editor.reorder.title') }).click();
  await capture('editor-reorder');

  await serveJson(device, '/editor/suppliers', []);
  await page.goto('/editor/suppliers');
  await expect(page.getByText(t('editor.list.emptyTitle'))).toBeVisible();
  await capture('editor-list-empty');

  await device.setApiReachable(false);
  await page.goto('/editor/guide');
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await capture('editor-list-offline');
});

test('editor forms', async ({ page, device, t, capture }) => {
  const saveButton = page.getByRole('button', { name: t('common.save'), exact: true });
  async function openForm(path: string) {
    await page.goto(`/editor/${path}`);
    await expect(saveButton).toBeVisible();
  }
  await device.signIn({ role: 'editor', path: null });

  await openForm('standards/gb-200-07-01');
  await capture('editor-form-standard');
  await page.getByRole('button', { name: t('editor.archive.archive') }).click();
  await capture('editor-archive');

  await openForm('shelf-life-rules/butter_cake-ambient');
  await capture('editor-form-rule', { height: 1700 });

  await openForm('suppliers/new');
  await saveButton.click();
  await capture('editor-form-errors');

  await openForm('guide/recipes');
  await capture('editor-form-guide');

  await openForm('chapters/flour');
  await capture('editor-form-chapter');
  await page.getByRole('button', { name: t('editor.markdown.preview') }).click();
  await capture('editor-preview');
});

test('a stale edit', async ({ page, device, t, capture }) => {
  const { api } = await device.signIn({ role: 'editor', path: '/editor/ingredients/honey' });
  await page.getByLabel(t('editor.fields.nameEn')).fill('Wild honey');
  await capture('editor-form-ingredient');

  // The projects share one database, so the colleague's change exists only in this page.
  const records: object[] = await (await api.get('/editor/ingredients')).json();
  const changedRecords = records.map((row) => ({ ...row, version: 2, waterPct: 18, ph: 4.1 }));
  await serveJson(device, '/editor/ingredients', changedRecords);
  await serveError(device, '/editor/ingredients/honey', 'stale_version', 409);
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();

  await expect(page.getByText(t('editor.stale.title'))).toBeVisible();
  await capture('editor-stale');
});

test('an archived record', async ({ page, device, t, capture }) => {
  const { api } = await device.signIn({ role: 'editor', path: null });
  const records: object[] = await (await api.get('/editor/ingredients')).json();
  const archivedAt = new Date().toISOString();
  await serveJson(
    device,
    '/editor/ingredients',
    records.map((row) => ({ ...row, archivedAt })),
  );

  await page.goto('/editor/ingredients');
  await expect(page.getByText(t('editor.list.activeEmpty'))).toBeVisible();
  await capture('editor-list-all-archived');

  await page.goto('/editor/ingredients/honey');
  await expect(page.getByText(t('editor.archive.notice'))).toBeVisible();
  await capture('editor-form-archived');
});

test('a restored draft', async ({ page, device, t, capture }) => {
  await device.signIn({ role: 'editor', path: '/editor/ingredients/honey' });
  await page.getByLabel(t('editor.fields.nameEn')).fill('Wild honey');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Wild honey'));

  await page.reload();

  await expect(page.getByText(t('editor.form.draftRestored'))).toBeVisible();
  await capture('editor-form-restored');
});
