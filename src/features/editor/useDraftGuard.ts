import { useEffect } from 'react';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUserRuntime } from '@/runtime/hooks';

/**
 * Stores `draft`, which is undefined while the form has no changes, and asks before the screen
 * closes with one. Call the returned function before navigating away after a save.
 */
export function useDraftGuard(draftKey: string, draft: object | undefined): () => void {
  const { editorDrafts } = useUserRuntime();
  // Compared by value, so that a render after a save does not store the draft again.
  const draftJson = draft && JSON.stringify(draft);

  useEffect(() => {
    if (draftJson) editorDrafts.setDraft(draftKey, draftJson);
    else editorDrafts.removeDraft(draftKey);
  }, [editorDrafts, draftKey, draftJson]);

  const allowLeave = useDiscardGuard(draft !== undefined, () => editorDrafts.removeDraft(draftKey));

  return () => {
    editorDrafts.removeDraft(draftKey);
    allowLeave();
  };
}
