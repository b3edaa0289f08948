import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render after the screen's first, for content below the fold. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
