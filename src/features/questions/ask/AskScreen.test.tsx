import { act, screen } from '@testing-library/react-native';

import { QUESTION_TEXT } from '@test/fixtures/questions';
import { pressButton, pressText, typeText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';
import { createErrorResponse } from '@test/services/fakeApi';
import { TEST_PHOTO } from '@test/services/fakePhotoPicker';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function typeQuestion(text = QUESTION_TEXT) {
  const view = await renderApp({ url: '/questions/ask', services });
  await typeText('Your question', text);
  return view;
}

function getSentBodies() {
  return services.fakeApi.getRequests('POST /questions').map((request) => request.body);
}

function setRemainingCount(remainingCount) {
  const quota = { dailyLimit: 5, remainingCount, resetAfterSeconds: 300 };
  services.fakeApi.on('GET /questions/quota', () => quota);
}

function failSends() {
  services.fakeApi.on('POST /questions', () => createErrorResponse(503, 'service_unavailable'));
}

test('sends the topic and the trimmed text', async () => {
  await typeQuestion(` ${QUESTION_TEXT}\n`);
  await pressText('Techniques');

  await pressButton('Send question');

  expect(getSentBodies()).toEqual([
    { id: expect.any(String), topic: 'techniques', text: QUESTION_TEXT },
  ]);
});

test('opens the sent question and clears the draft', async () => {
  const { user } = await typeQuestion();

  await pressButton('Send question');

  expect(screen.getByText('We have your question')).toBeOnTheScreen();
  expect(user.questionDraft.fields.getState().values.text).toBe('');
});

test('counts code points, as the server does', async () => {
  await typeQuestion('🍞🍞 မုန့်');

  expect(screen.getByText('8 / 1,000')).toBeOnTheScreen();
});

test.each([
  [9, 'Write at least 10 characters (now 9)'],
  [1001, 'Use at most 1,000 characters (now 1,001)'],
])('does not send %d characters', async (length, expectedMessage) => {
  await typeQuestion('က'.repeat(length));

  await pressButton('Send question');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getSentBodies()).toEqual([]);
});

test('shows the questions left today', async () => {
  setRemainingCount(3);
  await typeQuestion();

  expect(screen.getByText('3 of 5 questions left today')).toBeOnTheScreen();
});

test('disables sending at the limit until the count resets', async () => {
  setRemainingCount(0);
  await typeQuestion();
  expect(screen.getByRole('button', { name: 'Send question' })).toBeDisabled();

  setRemainingCount(5);
  await advanceTime(300_001);

  expect(screen.getByRole('button', { name: 'Send question' })).toBeEnabled();
});

test('says offline and keeps the typed question', async () => {
  await typeQuestion();
  act(() => services.setOnline(false));

  await pressButton('Send question');

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(QUESTION_TEXT)).toBeOnTheScreen();
});

test('repeats the id of a failed send, also after a restart', async () => {
  failSends();
  const { unmount } = await typeQuestion();
  await pressButton('Send question');
  unmount();

  await renderApp({ url: '/questions/ask', services });
  await pressButton('Send question');

  const [firstBody, secondBody] = getSentBodies();
  expect(secondBody).toEqual(firstBody);
});

test('uses a new id for text that changed after a failed send', async () => {
  failSends();
  await typeQuestion();
  await pressButton('Send question');

  await typeText('Your question', 'Why did my sponge cake sink?');
  await pressButton('Send question');

  expect(new Set(getSentBodies().map((body) => body.id)).size).toBe(2);
});

test('offers the unsent question and its photo after a restart', async () => {
  const { unmount } = await typeQuestion();
  await pressButton('Gallery');
  unmount();

  await renderApp({ url: '/questions', services });
  await pressButton('Continue writing');

  expect(screen.getByDisplayValue(QUESTION_TEXT)).toBeOnTheScreen();
  expect(screen.getByTestId('question-photo')).toBeOnTheScreen();
});

test('clears the question after a confirmation', async () => {
  await typeQuestion();

  await pressButton('Clear this question');
  await pressButton('Discard');

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
});

test('sends the picked photo', async () => {
  await typeQuestion();
  await pressButton('Camera');

  await pressButton('Send question');

  expect(getSentBodies()[0].photo).toBe(TEST_PHOTO.base64);
});

test('does not send a removed photo', async () => {
  await typeQuestion();
  await pressButton('Gallery');
  await pressButton('Remove photo');

  await pressButton('Send question');

  expect(getSentBodies()[0]).not.toHaveProperty('photo');
});

test.each([
  ['denied', /Permission was not given/],
  ['failed', /That photo could not be used/],
])('sends text only when the picker returns %s', async (status, expectedMessage) => {
  services.photoPicker.setResult({ status });
  await typeQuestion();
  await pressButton('Camera');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

  await pressButton('Send question');

  expect(Object.keys(getSentBodies()[0])).toEqual(['topic', 'text', 'id']);
});

describe('a question typed in Zawgyi', () => {
  const ZAWGYI_TEXT = 'ကိတ္ မဖုတ္ခင္ ဘာလုပ္ရမလဲ';
  const UNICODE_TEXT = 'ကိတ် မဖုတ်ခင် ဘာလုပ်ရမလဲ';

  test('is previewed in Unicode', async () => {
    await typeQuestion(ZAWGYI_TEXT);

    expect(screen.getByText(UNICODE_TEXT)).toBeOnTheScreen();
  });

  test('is sent in Unicode', async () => {
    await typeQuestion(ZAWGYI_TEXT);

    await pressButton('Send question');

    expect(getSentBodies()).toMatchObject([{ text: UNICODE_TEXT }]);
  });

  test('is refused when it exceeds the length limit after conversion', async () => {
    await typeQuestion('ကိတ္ ပစၥည္း '.repeat(80));

    await pressButton('Send question');

    expect(getSentBodies()).toEqual([]);
  });
});

test('a question typed in Unicode is sent as typed', async () => {
  await typeQuestion('ကြက်ဥ ဘယ်နှလုံး ထည့်ရမလဲ');

  await pressButton('Send question');

  expect(getSentBodies()).toMatchObject([{ text: 'ကြက်ဥ ဘယ်နှလုံး ထည့်ရမလဲ' }]);
});
