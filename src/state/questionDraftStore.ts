import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { QuestionTopic } from '@/api/questions';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createBestEffortStore } from './persistedStore';

export interface QuestionValues {
  topic: QuestionTopic;
  text: string;
}

interface QuestionDraft {
  values: QuestionValues;
  /** The id under which exactly this content was last sent, so that a retry repeats it. */
  requestId: string | null;
}

interface DraftPhoto {
  base64: string | null;
}

/** The question that is being written. It outlasts the screen and the app's process. */
export interface QuestionDraftStore {
  fields: StoreApi<QuestionDraft>;
  /** A value of its own, so that a keystroke does not rewrite the photo. */
  photo: StoreApi<DraftPhoto>;
  setValues(values: QuestionValues): void;
  setPhoto(base64: string | null): void;
  getOrCreateRequestId(): string;
  clear(): void;
}

const EMPTY_QUESTION_DRAFT: QuestionDraft = {
  values: { topic: 'production_problems', text: '' },
  requestId: null,
};

export function createQuestionDraftStore(
  storage: KeyValueStorage,
  createId: () => string,
): QuestionDraftStore {
  const fields = createBestEffortStore(storage, 'question-draft', EMPTY_QUESTION_DRAFT);
  const photo = createBestEffortStore<DraftPhoto>(storage, 'question-photo', { base64: null });

  return {
    fields,
    photo,
    setValues(values) {
      if (shallow(values, fields.getState().values)) return;
      fields.setState({ values: { ...values }, requestId: null });
    },
    setPhoto(base64) {
      fields.setState({ requestId: null });
      photo.setState({ base64 });
    },
    getOrCreateRequestId() {
      const requestId = fields.getState().requestId ?? createId();
      fields.setState({ requestId });
      return requestId;
    },
    clear() {
      photo.setState({ base64: null });
      fields.setState(EMPTY_QUESTION_DRAFT);
    },
  };
}
