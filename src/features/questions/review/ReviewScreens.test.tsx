import { act, screen, within } from '@testing-library/react-native';

import { buildAnswer, buildQuestion, QUESTION_TEXT } from '@test/fixtures/questions';
import { pressButton, pressText, typeText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';

const REVIEW_URL = '/editor/review/question-1';
const DRAFT = 'The oven door was opened too early.';
const OWN_TEXT = 'Use less baking powder.';
const COLLEAGUE_TEXT = 'Bake ten minutes longer.';

let services;

beforeEach(() => {
  services = createTestServices();
  storeQuestion();
});

function storeQuestion(overrides = {}) {
  const drafted = { status: 'in_review', version: 2, answer: buildAnswer() };
  services.fakeApi.questions.set('question-1', buildQuestion({ ...drafted, ...overrides }));
}

function storeColleagueEdit(status = 'in_review') {
  storeQuestion({ status, version: 3, answer: buildAnswer({ body: COLLEAGUE_TEXT }) });
}

function getStoredQuestion() {
  return services.fakeApi.questions.get('question-1');
}

async function renderAsEditor(url = REVIEW_URL) {
  const view = await renderApp({ url, services, role: 'editor' });
  // The first render of a file mounts the screen one tick later, and with it the query.
  await advanceTime();
  return view;
}

async function approveAnswer() {
  await pressButton('Approve');
  await pressButton('Send answer');
}

async function emitChange() {
  services.fakeSockets.emit('review_changed');
  await advanceTime();
}

test.each(['/editor/review', REVIEW_URL])('%s stays closed to a user', async (url) => {
  const { getPathname } = await renderApp({ url, services });

  expect(getPathname()).toBe('/more');
});

test('leads from the editor menu through the queue to the draft', async () => {
  await renderAsEditor('/editor');

  await pressText('1 waiting');
  await pressText(QUESTION_TEXT);

  expect(screen.getByLabelText('AI draft')).toHaveDisplayValue(DRAFT);
});

test('approval publishes the edited text and returns to the emptied queue', async () => {
  await renderAsEditor('/editor/review');
  await pressText(QUESTION_TEXT);
  await typeText('AI draft', OWN_TEXT);

  await approveAnswer();

  expect(getStoredQuestion()).toMatchObject({ status: 'answered', answer: { body: OWN_TEXT } });
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

test('saving does not publish, and a later approval succeeds', async () => {
  await renderAsEditor();
  await typeText('AI draft', OWN_TEXT);
  await pressButton('Save without sending');
  expect(getStoredQuestion()).toMatchObject({ status: 'in_review', answer: { body: OWN_TEXT } });

  await approveAnswer();

  expect(getStoredQuestion().status).toBe('answered');
});

test('an editor answers a question that has no draft', async () => {
  storeQuestion({ status: 'submitted', answer: undefined });
  await renderAsEditor();
  await typeText('Your answer', OWN_TEXT);

  await approveAnswer();

  expect(getStoredQuestion().answer.body).toBe(OWN_TEXT);
});

test('an empty answer cannot be approved', async () => {
  await renderAsEditor();
  await typeText('AI draft', ' ');

  await pressButton('Approve');

  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
});

test('a rejection needs a reason', async () => {
  await renderAsEditor();
  await pressButton('Reject');

  await pressButton('Reject and send reason');

  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
});

test('a rejection sends the chosen reason', async () => {
  await renderAsEditor();
  await pressButton('Reject');
  await pressText('Not about baking');

  await pressButton('Reject and send reason');

  expect(getStoredQuestion().rejectionReason).toBe('We can only answer questions about baking.');
});

test("a stale approval shows the colleague's draft and keeps the typed text", async () => {
  await renderAsEditor();
  await typeText('AI draft', OWN_TEXT);
  storeColleagueEdit();

  await approveAnswer();

  expect(within(screen.getByTestId('newer-draft')).getByText(COLLEAGUE_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText('AI draft')).toHaveDisplayValue(OWN_TEXT);
});

test('a newer draft blocks approval until the editor has chosen', async () => {
  await renderAsEditor();

  storeColleagueEdit();
  await emitChange();

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test.each([
  ['Use this draft', COLLEAGUE_TEXT],
  ['Keep my text', OWN_TEXT],
])('"%s" decides which text is published', async (choice, expectedBody) => {
  await renderAsEditor();
  await typeText('AI draft', OWN_TEXT);
  storeColleagueEdit();
  await emitChange();

  await pressButton(choice);
  await approveAnswer();

  expect(getStoredQuestion()).toMatchObject({ status: 'answered', answer: { body: expectedBody } });
});

test("a colleague's approval closes the form and leaves the typed text readable", async () => {
  await renderAsEditor();
  await typeText('AI draft', OWN_TEXT);

  storeColleagueEdit('answered');
  await emitChange();

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  expect(screen.getByText(OWN_TEXT)).toBeOnTheScreen();
});

test('an approval while offline says so and keeps the text', async () => {
  await renderAsEditor();
  await typeText('AI draft', OWN_TEXT);
  act(() => services.setOnline(false));

  await approveAnswer();

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('AI draft')).toHaveDisplayValue(OWN_TEXT);
});

test('leaving with changed text asks first', async () => {
  await renderAsEditor('/editor/review');
  await pressText(QUESTION_TEXT);
  await typeText('AI draft', OWN_TEXT);

  await pressButton('Back');

  expect(screen.getByTestId('confirm-dialog')).toBeOnTheScreen();
});

describe('after a restart', () => {
  async function typeOwnText() {
    const view = await renderAsEditor();
    await typeText('AI draft', OWN_TEXT);
    await advanceTime(500);
    return view;
  }

  test('the typed answer is restored', async () => {
    (await typeOwnText()).unmount();

    await renderAsEditor();

    expect(screen.getByLabelText('AI draft')).toHaveDisplayValue(OWN_TEXT);
    expect(screen.getByText('Your unsaved changes are back.')).toBeOnTheScreen();
  });

  test("a colleague's later edit is offered beside the typed answer", async () => {
    (await typeOwnText()).unmount();
    storeColleagueEdit();

    await renderAsEditor();

    expect(within(screen.getByTestId('newer-draft')).getByText(COLLEAGUE_TEXT)).toBeOnTheScreen();
  });

  test('an approved answer has left no draft', async () => {
    const { user } = await typeOwnText();

    await approveAnswer();
    await advanceTime(500);

    expect(user.editorDrafts.getDraft('review/question-1')).toBeUndefined();
  });
});
