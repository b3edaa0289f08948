import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildAnswer, buildQuestion, QUESTION_TEXT } from '@test/fixtures/questions';
import { pressButton, pressText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';
import { createErrorResponse } from '@test/services/fakeApi';

const DETAIL_URL = '/questions/question-1';
const ANSWERED = { status: 'answered', answer: buildAnswer() };

let services;

beforeEach(() => {
  services = createTestServices();
});

function storeQuestion(overrides = {}) {
  services.fakeApi.questions.set('question-1', buildQuestion(overrides));
}

async function renderScreen(url, prepare = undefined) {
  const view = await renderApp({ url, services, prepare });
  // The first render of a file mounts the screen one tick later, and with it the query.
  await advanceTime();
  return view;
}

async function emitChange() {
  services.fakeSockets.emit('questions_changed');
  await advanceTime();
}

describe('list', () => {
  test('invites a first question', async () => {
    const { getPathname } = await renderScreen('/questions');

    expect(await screen.findByText('No questions yet')).toBeOnTheScreen();
    await pressButton('Ask a question');

    expect(getPathname()).toBe('/questions/ask');
  });

  test('opens a question', async () => {
    storeQuestion();
    const { getPathname } = await renderScreen('/questions');

    await pressText(QUESTION_TEXT);

    expect(getPathname()).toBe(DETAIL_URL);
  });

  test('shows a new status after a socket event', async () => {
    storeQuestion();
    await renderScreen('/questions');

    storeQuestion({ status: 'in_review' });
    await emitChange();

    expect(within(screen.getByTestId('question-card')).getByText('In review')).toBeOnTheScreen();
  });

  test('says offline, and loads when the network returns', async () => {
    storeQuestion();
    await renderScreen('/questions', () => services.setOnline(false));
    expect(screen.getByText('Offline — try again')).toBeOnTheScreen();

    act(() => services.setOnline(true));
    await advanceTime();

    expect(screen.getByText(QUESTION_TEXT)).toBeOnTheScreen();
  });

  test('keeps loaded questions when a refresh fails', async () => {
    storeQuestion();
    await renderScreen('/questions');

    act(() => services.setOnline(false));
    await emitChange();

    expect(screen.getByText(QUESTION_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    services.fakeApi.on('GET /questions', ({ query }) =>
      query.cursor === 'page-2'
        ? { items: [buildQuestion({ id: 'old', text: 'An older one' })], nextCursor: null }
        : { items: [buildQuestion()], nextCursor: 'page-2' },
    );
    await renderScreen('/questions');

    fireEvent(screen.getByText(QUESTION_TEXT), 'endReached');
    await advanceTime();

    expect(screen.getByText('An older one')).toBeOnTheScreen();
  });
});

describe('a new answer', () => {
  test('is counted on the tab bar while another tab is open', async () => {
    await renderScreen('/more');

    storeQuestion({ ...ANSWERED, isUnread: true });
    await emitChange();

    expect(screen.getByRole('tab', { name: 'Q&A, New replies: 1' })).toBeOnTheScreen();
  });

  test('is marked in the list', async () => {
    storeQuestion({ ...ANSWERED, isUnread: true });
    await renderScreen('/questions');

    expect(within(screen.getByTestId('question-card')).getByText('New')).toBeOnTheScreen();
  });

  test('is no longer marked or counted after it was opened', async () => {
    storeQuestion({ ...ANSWERED, isUnread: true });
    await renderScreen('/questions');

    await pressText(QUESTION_TEXT);
    await screen.findByTestId('answer');
    await pressButton('Back');

    await waitFor(() => expect(screen.queryByText('New')).toBeNull());
    expect(screen.getByRole('tab', { name: 'Q&A' })).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('shows the answer with its label and the disclaimer after a socket event', async () => {
    storeQuestion({ status: 'in_review' });
    await renderScreen(DETAIL_URL);

    storeQuestion(ANSWERED);
    await emitChange();

    const answer = within(screen.getByTestId('answer'));
    expect(answer.getByText('The oven door was opened too early.')).toBeOnTheScreen();
    expect(answer.getByText('AI-assisted, educational')).toBeOnTheScreen();
    expect(answer.getByText(/guarantees no safety/)).toBeOnTheScreen();
  });

  test('finds the answer within a minute without a socket', async () => {
    storeQuestion();
    await renderScreen(DETAIL_URL);

    storeQuestion(ANSWERED);
    await advanceTime(60_001);

    expect(screen.getByTestId('answer')).toBeOnTheScreen();
  });

  test("does not label an editor's own answer as AI-assisted", async () => {
    storeQuestion({ status: 'answered', answer: buildAnswer({ aiAssisted: false }) });
    await renderScreen(DETAIL_URL);

    expect(screen.getByText('From an editor, educational')).toBeOnTheScreen();
    expect(screen.queryByText('AI-assisted, educational')).toBeNull();
  });

  test('shows the reason for a rejection', async () => {
    storeQuestion({ status: 'rejected', rejectionReason: 'Not about baking.' });
    await renderScreen(DETAIL_URL);

    expect(screen.getByText('Not about baking.')).toBeOnTheScreen();
  });

  test('opens a related section of the book', async () => {
    const relatedSections = [{ chapterId: 'yeast', sectionId: 'yeast-amount', title: 'တဆေး' }];
    storeQuestion({ status: 'answered', answer: buildAnswer({ relatedSections }) });
    const { getPathname } = await renderScreen(DETAIL_URL);

    await pressText('တဆေး');

    expect(getPathname()).toBe('/learn/yeast');
  });

  test('shows the downloaded photo', async () => {
    storeQuestion({ photoUrl: `${DETAIL_URL}/photo` });
    await renderScreen(DETAIL_URL);

    expect((await screen.findByTestId('question-photo')).props.source).toEqual([
      { uri: 'data:image/jpeg;base64,/9j/' },
    ]);
  });

  test('offers a retry for a photo that did not load', async () => {
    storeQuestion({ photoUrl: `${DETAIL_URL}/photo` });
    services.fakeApi.on('GET /questions/:id/photo', () => createErrorResponse(503, 'unavailable'));
    await renderScreen(DETAIL_URL);
    await screen.findByText('The photo did not load.');

    services.fakeApi.on('GET /questions/:id/photo', () => new ArrayBuffer(3));
    await pressButton('Try again');

    expect(screen.getByTestId('question-photo')).toBeOnTheScreen();
  });

  test('says so for a question that does not exist', async () => {
    await renderScreen(DETAIL_URL);

    expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
  });
});
