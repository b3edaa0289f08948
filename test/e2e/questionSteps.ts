import path from 'node:path';

import type { APIRequestContext, Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/paths';
import { expect } from './fixtures';

export const PHOTO_FILE = path.join(ROOT_DIRECTORY, 'test/fixtures/sunken-cake.jpg');
const DRAFT_TIMEOUT_MS = 60_000;

/** Asks through the API and waits until the worker has stored a draft. Returns the id. */
export async function createDraftedQuestion(api: APIRequestContext, data: object) {
  const body = { topic: 'production_problems', ...data };
  const { id } = await (await api.post('/questions', { data: body })).json();
  const getStatus = async () => (await (await api.get(`/questions/${id}`)).json()).status;
  await expect.poll(getStatus, { timeout: DRAFT_TIMEOUT_MS }).toBe('in_review');
  return id as string;
}

export async function pickPhoto(page: Page, buttonName: string, file: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
  await expect(page.getByTestId('question-photo')).toBeVisible();
}
