import { calculateBackoffMs } from './backoff';

it.each([
  [1, 0, 1_000],
  [1, 1, 2_000],
  [3, 0.5, 6_000],
  [2_000, 0, 30_000],
  [2_000, 1, 60_000],
])('waits after %i failures with jitter %d for %i ms', (failureCount, jitter, expectedMs) => {
  expect(calculateBackoffMs(failureCount, jitter)).toBe(expectedMs);
});
