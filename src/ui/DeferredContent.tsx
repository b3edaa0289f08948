import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render after the first one, which they then do not delay. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
