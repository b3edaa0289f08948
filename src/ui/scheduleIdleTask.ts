const IDLE_TIMEOUT_MS = 1000;

/** Runs `task` once the JavaScript thread is idle, and returns the function that cancels it. */
export function scheduleIdleTask(task: () => void): () => void {
  const handle = requestIdleCallback(task, { timeout: IDLE_TIMEOUT_MS });
  return () => cancelIdleCallback(handle);
}
