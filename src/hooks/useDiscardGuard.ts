import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirmDiscard } from '@/ui/useConfirm';

/**
 * Asks before a screen with unsaved changes closes. Call the returned function before navigating
 * away after a save. `onDiscard` runs when the user chooses to drop the changes.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeaveAllowed.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isLeaveAllowed.current = true;
  };
}
