import { useRef } from 'react';

import { useTrySave } from './useTrySave';

/**
 * Like `useTrySave`, but ignores every call after a successful one. A slow phone can deliver a
 * second press before the screen closes, which would create a second record.
 */
export function useSaveOnce(): (save: () => void) => void {
  const trySave = useTrySave();
  const hasSaved = useRef(false);

  return (save) => {
    if (!hasSaved.current) hasSaved.current = trySave(save);
  };
}
