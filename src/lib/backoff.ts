const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/**
 * Doubles with each failure up to a cap. `jitter`, from 0 to 1, selects a delay in the upper
 * half, so that devices that failed at the same time do not retry at the same time.
 */
export function calculateBackoffMs(failureCount: number, jitter: number = Math.random()): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + jitter)) / 2;
}
