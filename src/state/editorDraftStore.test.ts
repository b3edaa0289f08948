import { limitWrites } from '@test/services/faultyStorage';
import { createMemoryStorage } from '@test/services/memoryStorage';

import { createEditorDraftStore } from './editorDraftStore';

beforeEach(() => jest.useFakeTimers());

test('quick changes are stored in one write', () => {
  const storage = createMemoryStorage();
  const drafts = createEditorDraftStore(limitWrites(storage, 1));

  drafts.setDraft('review/1', '{"body":"a"}');
  drafts.setDraft('review/1', '{"body":"ab"}');
  jest.advanceTimersByTime(500);

  expect(createEditorDraftStore(storage).getDraft('review/1')).toEqual({ body: 'ab' });
});

test('a removal cancels the pending write', () => {
  const storage = createMemoryStorage();
  const drafts = createEditorDraftStore(storage);
  drafts.setDraft('review/1', '{"body":"a"}');

  drafts.removeDraft('review/1');
  jest.advanceTimersByTime(500);

  expect(storage.getAllKeys()).toEqual([]);
});

test('on a full disk the draft stays in memory', () => {
  const drafts = createEditorDraftStore(limitWrites(createMemoryStorage(), 0));

  drafts.setDraft('review/1', '{"body":"a"}');
  jest.advanceTimersByTime(500);

  expect(drafts.getDraft('review/1')).toEqual({ body: 'a' });
});

test('a damaged draft reads as absent', () => {
  const storage = createMemoryStorage([['editor-draft/v1/review/1', '{"bo']]);

  expect(createEditorDraftStore(storage).getDraft('review/1')).toBeUndefined();
});
