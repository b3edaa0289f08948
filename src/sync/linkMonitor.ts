export interface TransferLimits {
  /** The size of a push body. A larger change goes alone. */
  batchByteCount: number;
  timeoutMs: number;
}

/** Adapts the size and the timeout of sync requests to the speed of the connection. */
export interface LinkMonitor {
  getLimits(): TransferLimits;
  /** Calls `send` with the current timeout. If it times out, later requests get slower limits. */
  runRequest<Result>(send: (timeoutMs: number) => Promise<Result>): Promise<Result>;
  /** Returns to the limits of a fast connection. */
  reset(): void;
}

const FASTEST_LIMITS: TransferLimits = { batchByteCount: 96 * 1024, timeoutMs: 30_000 };
const MIN_BATCH_BYTE_COUNT = 6 * 1024;
const MAX_TIMEOUT_MS = 120_000;

function getSlowerLimits({ batchByteCount, timeoutMs }: TransferLimits): TransferLimits {
  return {
    batchByteCount: Math.max(batchByteCount / 4, MIN_BATCH_BYTE_COUNT),
    // A smaller batch does not help a pull page or a single large change.
    timeoutMs: Math.min(timeoutMs * 2, MAX_TIMEOUT_MS),
  };
}

export function createLinkMonitor(now: () => number): LinkMonitor {
  let limits = FASTEST_LIMITS;

  return {
    getLimits: () => limits,
    async runRequest(send) {
      const startTime = now();
      try {
        return await send(limits.timeoutMs);
      } catch (error) {
        // The duration decides, because a timeout can also arrive as a network error or a 504.
        if (now() - startTime >= limits.timeoutMs / 2) limits = getSlowerLimits(limits);
        throw error;
      }
    },
    reset() {
      limits = FASTEST_LIMITS;
    },
  };
}
