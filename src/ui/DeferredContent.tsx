import { useDeferredValue, type ReactNode } from 'react';

/** Mounts and updates `children` in a background render, so that they delay nothing around them. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
