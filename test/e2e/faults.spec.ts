/* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from its pattern. */
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buildRecipeContent } from '../fixtures/records';
import { test as base, expect } from './fixtures';
import { createDraftedQuestion } from './questionSteps';
import { editWeight, getRecipeCard } from './recipeSteps';
import { createPrivateBackend, type PrivateBackend } from './support/privateBackend';
import { pushRecipes } from './support/serverRecords';

/** Covers the longest retry delay of the app, and the period of `retry_drafts`. */
const RECOVERY_OPTIONS = { timeout: 120_000 };
const QUESTION_TEXT = 'Why did my butter cake sink in the middle?';

const test = base.extend<object, { backend: PrivateBackend }>({
  backend: [
    async ({}, provide) => {
      const backend = await createPrivateBackend();
      try {
        await backend.start();
        await provide(backend);
      } finally {
        await backend.destroy();
      }
    },
    // Playwright gives a spec with a worker fixture a process, and so an environment, of its own.
    { scope: 'worker', auto: true, timeout: 180_000 },
  ],
});

test.describe.configure({ mode: 'default', timeout: 240_000 });

async function askQuestion(page: Page, t: TFunction) {
  await page.getByLabel(t('questions.ask.text')).fill(QUESTION_TEXT);
  await page.getByRole('button', { name: t('questions.ask.send') }).click();
}

test.describe('PostgreSQL restarts', () => {
  test('an edit waits on the phone and then syncs', async ({ page, device, backend, t }) => {
    const { api } = await device.signIn({ path: null });
    await pushRecipes(api, [buildRecipeContent()]);
    await page.goto('/');
    await expect(page.getByText('1 in all · synced')).toBeVisible();

    await backend.postgres.stop();
    await getRecipeCard(page, 'Milk bread').click();
    await editWeight(page, t, 'Water', '650');
    await page.goto('/');
    await expect(page.getByText("Can't sync · saved on this phone")).toBeVisible();
    await backend.postgres.start();

    await expect(page.getByText('1 in all · synced')).toBeVisible(RECOVERY_OPTIONS);
    const { recipes } = await (await api.get('/sync/pull')).json();
    expect(recipes[0].revisions[0].content.lines[1].weightG).toBe(650);
  });

  test('a screen that failed to load loads by itself', async ({ page, device, backend, t }) => {
    await device.signIn({ path: '/more' });
    await backend.postgres.stop();
    await page.getByText(t('suppliers.title'), { exact: true }).click();
    await expect(page.getByText('The server is not answering right now.')).toBeVisible();

    await backend.postgres.start();

    await expect(page.getByTestId('supplier-card').first()).toBeVisible(RECOVERY_OPTIONS);
  });

  test('a question that failed is kept, and is drafted once sent again', async ({
    page,
    device,
    backend,
    t,
  }) => {
    await device.signIn({ path: '/questions/ask' });
    await backend.postgres.stop();
    await askQuestion(page, t);
    await expect(page.getByText('The server is not answering right now.')).toBeVisible();

    await backend.postgres.start();
    await page.getByRole('button', { name: t('questions.ask.send') }).click();

    await expect(page.getByText(t('questions.waiting.in_review'))).toBeVisible(RECOVERY_OPTIONS);
    await expect(page.getByTestId('question-content')).toContainText(QUESTION_TEXT);
  });

  test('a socket that opened during the outage receives events', async ({
    page,
    device,
    backend,
  }) => {
    const { api } = await device.signIn();
    await expect(page.getByText('No recipes yet')).toBeVisible();
    await backend.postgres.stop();
    const socketOpening = page.waitForEvent('websocket');
    await device.goOffline();
    await device.goOnline();
    await (await socketOpening).waitForEvent('close');
    await backend.postgres.start();

    await page.waitForEvent('websocket', RECOVERY_OPTIONS);
    await pushRecipes(api, [buildRecipeContent()]);

    await expect(getRecipeCard(page, 'Milk bread')).toBeVisible();
  });
});

test.describe('Redis restarts', () => {
  test('sign-in and sync work meanwhile', async ({ page, device, backend }) => {
    await backend.redis.stop();

    const { api } = await device.signIn({ path: null });
    await pushRecipes(api, [buildRecipeContent()]);
    await page.goto('/');

    await expect(page.getByText('1 in all · synced')).toBeVisible();
    await backend.redis.start();
  });

  test('a question asked meanwhile is drafted afterwards', async ({ page, device, backend, t }) => {
    await device.signIn({ path: '/questions/ask' });
    await backend.redis.stop();
    await askQuestion(page, t);
    await expect(page.getByText('We have your question')).toBeVisible();

    await backend.redis.start();

    await expect(page.getByText(t('questions.waiting.in_review'))).toBeVisible(RECOVERY_OPTIONS);
  });

  test("the worker's events reach an open app afterwards", async ({ page, device, backend }) => {
    const { api } = await device.signIn({ path: '/questions' });
    await expect(page.getByText('No questions yet')).toBeVisible();
    await backend.redis.stop();
    await backend.redis.start();

    await createDraftedQuestion(api, { text: QUESTION_TEXT });

    await expect(page.getByTestId('question-card')).toContainText('In review');
  });
});

test('the worker restarts: a question waits, and is then drafted', async ({
  page,
  device,
  backend,
  t,
}) => {
  await device.signIn({ path: '/questions/ask' });
  await backend.worker.stop();
  await askQuestion(page, t);
  await expect(page.getByText('We have your question')).toBeVisible();

  await backend.worker.start();

  await expect(page.getByText(t('questions.waiting.in_review'))).toBeVisible(RECOVERY_OPTIONS);
});
