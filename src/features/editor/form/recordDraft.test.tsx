import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton, pressText, typeText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { renderEditor } from '@test/renderEditor';
import { createErrorResponse } from '@test/services/fakeApi';

const CHAPTER = { id: 'flour', titleMy: 'ဂျုံ', titleEn: 'Flour', icon: 'wheat', bodyMy: 'a\nb\nc' };
const TITLE_LABEL = 'Title in English';
const BODY_LABEL = 'Text in Burmese';
const RESTORED_NOTICE = 'Your unsaved changes are back.';

async function editChapter() {
  const app = await renderEditor('chapters', [CHAPTER]);
  await pressText('Flour');
  await typeText(BODY_LABEL, 'mine\nb\nc');
  return app;
}

async function restartAt(url, { services, unmount }) {
  await advanceTime(500);
  unmount();
  await renderApp({ url, services });
  await advanceTime(1);
}

test('typed text is restored after a restart', async () => {
  await restartAt('/editor/chapters/flour', await editChapter());

  expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue('mine\nb\nc');
  expect(screen.getByText(RESTORED_NOTICE)).toBeOnTheScreen();
});

test('a restored draft merges with what a colleague saved meanwhile', async () => {
  const app = await editChapter();
  Object.assign(app.records[0], { bodyMy: 'a\nb\ntheirs', version: 2 });
  await restartAt('/editor/chapters/flour', app);

  await pressButton('Save');
  await pressButton('Keep my changes');
  await pressButton('Save');

  expect(app.records[0].bodyMy).toBe('mine\nb\ntheirs');
});

test('saving removes the draft', async () => {
  const app = await editChapter();

  await pressButton('Save');

  await restartAt('/editor/chapters/flour', app);
  expect(screen.queryByText(RESTORED_NOTICE)).toBeNull();
});

test('discarding removes the draft', async () => {
  const app = await editChapter();

  await act(async () => router.back());
  await pressButton('Discard');

  await restartAt('/editor/chapters/flour', app);
  expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue('a\nb\nc');
});

test('a restored new record repeats the id of its failed create', async () => {
  const app = await renderEditor('guide', [], 'new');
  const { fakeApi } = app.services;
  fakeApi.on('POST /editor/guide', () => createErrorResponse(504, 'unavailable'));
  for (const label of ['Title in Burmese', BODY_LABEL, TITLE_LABEL, 'Text in English']) {
    await typeText(label, 'Text');
  }
  await pressButton('Save');
  await restartAt('/editor/guide/new', app);

  await pressButton('Save');

  const [first, second] = fakeApi.getRequests('POST /editor/guide');
  expect(second.body).toEqual(first.body);
});
