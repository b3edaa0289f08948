import { useRef } from 'react';

import { useServices } from '@/runtime/hooks';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** The returned function runs `action`, unless it ran one in the last `DOUBLE_TAP_INTERVAL_MS`. */
export function useDoubleTapGuard(): (action: () => void) => void {
  const { now } = useServices();
  const lastRunTimeMs = useRef(-Infinity);

  return (action) => {
    // The difference is negative after the system clock is set back.
    if (Math.abs(now() - lastRunTimeMs.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastRunTimeMs.current = now();
    action();
  };
}
