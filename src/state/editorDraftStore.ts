import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createObjectGuard, parseGuarded } from './records/guards';

const KEY_PREFIX = 'editor-draft/v1';
/** A chapter can take hundreds of kilobytes, which is too much to write on each keystroke. */
const WRITE_DELAY_MS = 500;

const isObject = createObjectGuard({});

/** The unsaved forms of editor mode, one storage value for each `draftKey`. */
export interface EditorDraftStore {
  /** Returns undefined for a missing or damaged draft. */
  getDraft<Draft>(draftKey: string): Draft | undefined;
  /** Never throws: on a full disk the draft lasts until the app closes. */
  setDraft(draftKey: string, draftJson: string): void;
  removeDraft(draftKey: string): void;
}

export function createEditorDraftStore(storage: KeyValueStorage): EditorDraftStore {
  const unwrittenDrafts = new Map<string, string>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function writeDrafts(): void {
    writeTimer = undefined;
    try {
      for (const [draftKey, draftJson] of unwrittenDrafts) {
        storage.set(`${KEY_PREFIX}/${draftKey}`, draftJson);
        unwrittenDrafts.delete(draftKey);
      }
    } catch {
      // The next `setDraft` writes the remaining drafts again.
    }
  }

  return {
    getDraft(draftKey) {
      const json = unwrittenDrafts.get(draftKey) ?? storage.getString(`${KEY_PREFIX}/${draftKey}`);
      return json === undefined ? undefined : parseGuarded(json, isObject);
    },
    setDraft(draftKey, draftJson) {
      unwrittenDrafts.set(draftKey, draftJson);
      writeTimer ??= setTimeout(writeDrafts, WRITE_DELAY_MS);
    },
    removeDraft(draftKey) {
      unwrittenDrafts.delete(draftKey);
      storage.remove(`${KEY_PREFIX}/${draftKey}`);
    },
  };
}
