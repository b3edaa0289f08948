import { expect, test } from './fixtures';
import { createDraftedQuestion, PHOTO_FILE, pickPhoto } from './questionSteps';

const QUESTION_TEXT = 'Why does my butter cake sink in the middle so far?';

test('acceptance 9: a question reaches review, and the approved answer shows as AI-assisted', async ({
  page,
  device,
  openDevice,
  t,
}) => {
  await device.signIn({ path: '/questions' });
  await page.getByRole('button', { name: t('questions.ask.title') }).click();
  await page.getByLabel(t('questions.ask.text')).fill(QUESTION_TEXT);
  await expect(page.getByText('50 / 1,000')).toBeVisible();
  await page.getByRole('button', { name: t('questions.ask.send') }).click();
  await expect(page.getByText(t('questions.waiting.in_review'))).toBeVisible({ timeout: 45_000 });

  const editor = await openDevice();
  await editor.signIn({ path: '/editor', role: 'editor' });
  await editor.page.getByText(t('review.title')).click();
  await editor.page.getByText(QUESTION_TEXT).click();
  await expect(editor.page.getByLabel(t('review.aiDraft'))).toHaveValue(/sample draft/);
  await editor.page.getByRole('button', { name: t('review.approve') }).click();
  await editor.page.getByRole('button', { name: t('review.confirm.action') }).click();

  await expect(page.getByTestId('answer')).toContainText('sample draft');
  await expect(page.getByTestId('answer')).toContainText('AI-assisted, educational');
});

test('a new answer is counted on the tab bar until it is opened', async ({ page, device, t }) => {
  const { api } = await device.signIn({ path: '/more', role: 'editor' });
  const text = 'Why is my crust so pale?';
  const questionId = await createDraftedQuestion(api, { text });

  await api.post(`/review/${questionId}/approve`, { data: { version: 2 } });
  await page.getByRole('tab', { name: 'Q&A, New replies: 1' }).click();
  await page.getByText(text).click();
  await expect(page.getByTestId('answer')).toBeVisible();
  await page.getByRole('button', { name: t('common.back') }).click();

  await expect(page.getByRole('tab', { name: 'Q&A', exact: true })).toBeVisible();
});

test('a photo is resized before upload and reaches the editor', async ({
  page,
  device,
  openDevice,
  t,
}) => {
  await device.signIn({ path: '/questions/ask' });
  await page.getByLabel(t('questions.ask.text')).fill('What went wrong with this cake?');
  await pickPhoto(page, t('questions.photo.library'), PHOTO_FILE);
  const photo = page.getByTestId('question-photo').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1280);
  await page.getByRole('button', { name: t('questions.ask.send') }).click();
  await expect(page.getByTestId('status-timeline')).toBeVisible();

  const editor = await openDevice();
  await editor.signIn({ path: `/editor/review/${page.url().split('/').at(-1)}`, role: 'editor' });

  const editorPhoto = editor.page.getByTestId('question-photo').locator('img');
  await expect(editorPhoto).toHaveJSProperty('naturalWidth', 1280);
});

test('a question typed offline is kept and sent later', async ({ page, device, t }) => {
  await device.signIn({ path: '/questions/ask' });
  await page.getByLabel(t('questions.ask.text')).fill('မုန့်သား မတက်တာ ဘာကြောင့်လဲ');
  await device.goOffline();
  await page.getByRole('button', { name: t('questions.ask.send') }).click();
  await expect(page.getByText('Offline — try again')).toBeVisible();

  await device.goOnline();
  await page.reload();
  await page.getByRole('button', { name: t('questions.ask.send') }).click();

  await expect(page.getByTestId('question-content')).toContainText('မုန့်သား မတက်တာ ဘာကြောင့်လဲ');
});

test('the reason for a rejection reaches the baker live', async ({
  page,
  device,
  openDevice,
  t,
}) => {
  const { api } = await device.signIn({ path: '/questions' });
  const id = await createDraftedQuestion(api, { text: 'Who won the football match?' });
  await page.getByTestId('question-card').click();

  const editor = await openDevice();
  await editor.signIn({ path: `/editor/review/${id}`, role: 'editor' });
  await editor.page.getByRole('button', { name: t('review.reject.action') }).click();
  await editor.page
    .getByRole('textbox', { name: t('review.reject.reason') })
    .fill('Not about baking.');
  await editor.page.getByRole('button', { name: t('review.reject.send') }).click();

  await expect(page.getByText('Not about baking.')).toBeVisible();
  await expect(editor.page).toHaveURL(/\/editor\/review$/);
});
