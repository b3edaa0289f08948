import { useEffect, useState } from 'react';

import { scheduleIdleTask } from './scheduleIdleTask';

/**
 * Returns false after the mount and after each change of `value`, until the JavaScript thread is
 * idle. Use it for work that must follow a frame, since a deferred render can precede the frame.
 */
export function useIsIdleSince(value: unknown): boolean {
  const [idleState, setIdleState] = useState<{ value: unknown }>();
  useEffect(() => scheduleIdleTask(() => setIdleState({ value })), [value]);
  return idleState !== undefined && idleState.value === value;
}
