import { readFileSync } from 'node:fs';

import { createDraftedQuestion, PHOTO_FILE, pickPhoto } from '../e2e/questionSteps';
import { expect, test } from './fixtures';
import { serveError, serveJson } from './responses';

const TEXTS = {
  my: [
    'ထောပတ်ကိတ် ဖုတ်တိုင်း အလယ်က ချိုင့်သွားတယ်။ 180 °C နဲ့ 35 မိနစ် ဖုတ်တာပါ။ ဘာကြောင့်လဲ။',
    'မနက်ဖြန် ဘောလုံးပွဲ ဘယ်သူ နိုင်မလဲ။',
    'မိုးတွင်းမှာ ဂျုံကို ဘယ်လို သိမ်းရမလဲ။',
  ],
  en: [
    'My butter cake sinks in the middle every time. I bake it at 180 °C for 35 minutes. Why?',
    'Who will win the football match tomorrow?',
    'How should I store flour in the rainy season?',
  ],
};

const photo = readFileSync(PHOTO_FILE, 'base64');

test('asking', async ({ page, device, capture, language, t }) => {
  const { api } = await device.signIn({ path: '/questions' });
  await expect(page.getByText(t('questions.empty.title'))).toBeVisible();
  await capture('questions-empty');

  await page.getByRole('button', { name: t('questions.ask.title') }).click();
  await capture('questions-ask');
  await page.getByLabel(t('questions.ask.text')).fill(TEXTS[language][0]);
  await pickPhoto(page, t('questions.photo.library'), PHOTO_FILE);
  await device.goOffline();
  await page.getByRole('button', { name: t('questions.ask.send') }).click();
  await expect(page.getByText(t('questions.ask.kept'))).toBeVisible();
  await capture('questions-ask-offline', { height: 1000 });

  await page.goto('/questions');
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await capture('questions-offline');

  await device.goOnline();
  const data = { topic: 'ingredients', text: TEXTS[language][2] };
  await Promise.all([1, 2, 3, 4, 5].map(() => api.post('/questions', { data })));
  await page.goto('/questions/ask');
  await expect(page.getByText(t('questions.ask.usedUp'))).toBeVisible();
  await capture('questions-ask-limit');
});

test('reviewing and reading', async ({ page, device, capture, language, t }) => {
  const { api } = await device.signIn({ path: null, role: 'editor' });
  const [cakeText, offTopicText, flourText] = TEXTS[language];
  const cakeId = await createDraftedQuestion(api, { text: cakeText, photo });
  const offTopicId = await createDraftedQuestion(api, { text: offTopicText, topic: 'recipes' });
  const flourId = await createDraftedQuestion(api, { text: flourText, topic: 'ingredients' });

  await page.goto('/editor');
  await page.getByText(t('review.title')).click();
  await expect(page.getByTestId('question-card').first()).toBeVisible();
  await capture('review-queue');

  await page.goto(`/editor/review/${cakeId}`);
  await expect(page.getByTestId('question-photo')).toBeVisible();
  await capture('review-draft', { height: 1200 });
  await page.getByRole('button', { name: t('review.approve') }).click();
  await capture('review-approve');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('review.reject.action') }).click();
  await page.getByText(t('review.reject.reasons.needsDetail.label')).click();
  await capture('review-reject');

  await page.goto(`/editor/review/${flourId}`);
  await expect(page.getByLabel(t('review.aiDraft'))).toBeVisible();
  const body = t('review.reject.reasons.needsExpert.text');
  await api.post(`/review/${flourId}/edit`, { data: { version: 2, body } });
  await expect(page.getByTestId('newer-draft')).toBeVisible();
  await capture('review-newer-draft');

  const reason = t('review.reject.reasons.offTopic.text');
  await api.post(`/review/${offTopicId}/reject`, { data: { version: 2, reason } });
  await api.post(`/review/${cakeId}/approve`, { data: { version: 2 } });
  await page.goto('/questions');
  await expect(page.getByTestId('question-card')).toHaveCount(3);
  await capture('questions-list');

  const details = [
    ['waiting', flourId, undefined],
    ['rejected', offTopicId, undefined],
    ['answered', cakeId, 1400],
  ] as const;
  for (const [name, id, height] of details) {
    await page.goto(`/questions/${id}`);
    await expect(page.getByTestId('status-timeline')).toBeVisible();
    await capture(`questions-${name}`, { height });
  }

  await serveError(device, `/questions/${cakeId}/photo`);
  await page.goto(`/editor/review/${cakeId}`);
  await expect(page.getByText(t('questions.photo.notLoaded'))).toBeVisible();
  await capture('review-decided');
});

test('an empty review queue', async ({ page, device, capture, t }) => {
  // The projects share one database, and so one queue.
  await serveJson(device, '/review', { items: [], totalCount: 0, nextCursor: null });
  await device.signIn({ path: '/editor/review', role: 'editor' });

  await expect(page.getByText(t('review.empty.title'))).toBeVisible();
  await capture('review-queue-empty');
});

test('a refused camera permission', async ({ page, device, capture, t }) => {
  await device.signIn({ path: '/questions/ask' });
  // The web picker needs no permission, so its file input throws the error of Android's picker.
  await page.evaluate(() => {
    HTMLInputElement.prototype.dispatchEvent = () => {
      throw Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    };
  });

  await page.getByRole('button', { name: t('questions.photo.camera') }).click();

  await expect(page.getByText(t('questions.photo.denied'))).toBeInViewport();
  await capture('questions-ask-camera-denied');
});

test('a question in Zawgyi', async ({ page, device, capture, t }) => {
  await device.signIn({ path: '/questions/ask' });

  await page.getByLabel(t('questions.ask.text')).fill('ေပါင္မုန္႔ ဘာေၾကာင့္ မပြတာလဲ');

  await page.getByText(t('questions.ask.zawgyi')).scrollIntoViewIfNeeded();
  await capture('questions-ask-zawgyi', { height: 1000 });
});
