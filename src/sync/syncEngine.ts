import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeApiError } from '@/api/apiError';
import type { LiveUpdates } from '@/api/liveUpdates';
import { calculateBackoffMs } from '@/lib/backoff';
import type { Services, Unsubscribe } from '@/services/services';
import { subscribeToResume } from '@/services/subscribeToResume';
import { SaveError } from '@/state/records/errors';

import { readCheckpoint } from './checkpoint';
import { createLinkMonitor } from './linkMonitor';
import type { SyncContext } from './protocol';
import { pullChanges, type PullProgress } from './pull';
import { pushChanges } from './push';

export type SyncFailure = 'offline' | 'server' | 'storage';

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the last attempt failed. It stays set during a retry, so that the status is steady. */
  failure: SyncFailure | null;
  /** Set while a pull of several pages is under way. */
  progress: PullProgress | null;
  /** False until this device has received all of the account's records once. */
  hasCompletedPull: boolean;
}

export interface SyncEngine {
  activity: StoreApi<SyncActivity>;
  /** Syncs now, and again after each save, reconnection, foregrounding and server event. */
  start(): Unsubscribe;
  /** Syncs now, rejected records included. Never rejects: `activity.failure` has the outcome. */
  syncNow(): Promise<void>;
}

interface SyncEngineOptions extends Omit<SyncContext, 'link' | 'signal'> {
  services: Pick<Services, 'network' | 'appState' | 'now'>;
  liveUpdates: Pick<LiveUpdates, 'subscribe'>;
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof SaveError) return 'storage';
  return describeApiError(error).code === 'offline' ? 'offline' : 'server';
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { api, storage, stores, services, liveUpdates } = options;
  const activity = createStore<SyncActivity>(() => ({
    isSyncing: false,
    failure: null,
    progress: null,
    hasCompletedPull: readCheckpoint(storage).completedEpoch !== undefined,
  }));
  const link = createLinkMonitor(services.now);
  let controller = new AbortController();
  let currentRun: Promise<void> | null = null;
  let isRoundRequested = false;
  let shouldRetryRejected = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  async function runRound(signal: AbortSignal): Promise<void> {
    const context = { api, storage, stores, link, signal };
    const includeRejected = shouldRetryRejected;
    shouldRetryRejected = false;
    try {
      await pushChanges(context, includeRejected);
      const queuedCount = await pullChanges(context, (progress) => activity.setState({ progress }));
      if (queuedCount > 0) isRoundRequested = true;
      failureCount = 0;
      link.reset();
      activity.setState({ failure: null, progress: null, hasCompletedPull: true });
    } catch (error) {
      if (signal.aborted) return;
      failureCount += 1;
      shouldRetryRejected ||= includeRejected;
      activity.setState({ failure: classifyFailure(error), progress: null });
      const retryAfterMs = (describeApiError(error).retryAfterSeconds ?? 0) * 1000;
      retryTimer = setTimeout(retryInForeground, retryAfterMs + calculateBackoffMs(failureCount));
    }
  }

  /** One round runs at a time, so a response is never older than the one stored before it. */
  async function runRequestedRounds(): Promise<void> {
    activity.setState({ isSyncing: true });
    while (isRoundRequested && !controller.signal.aborted) {
      isRoundRequested = false;
      clearTimeout(retryTimer);
      await runRound(controller.signal);
    }
    currentRun = null;
    activity.setState({ isSyncing: false });
  }

  function requestRound(): Promise<void> {
    isRoundRequested = true;
    currentRun ??= Promise.resolve().then(runRequestedRounds);
    return currentRun;
  }

  /** Starts in a later task, so that the screen shows the save before the queue is scanned. */
  function requestRoundAfterSave(): void {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(requestRound);
  }

  function retryInForeground(): void {
    if (services.appState.isForeground()) void requestRound();
  }

  function syncNow(): Promise<void> {
    shouldRetryRejected = true;
    return requestRound();
  }

  function start(): Unsubscribe {
    controller = new AbortController();
    const subscriptions = [
      subscribeToResume(services, requestRound),
      liveUpdates.subscribe('records_changed', requestRound),
      services.network.subscribe((isOnline) => {
        if (!isOnline) activity.setState({ failure: 'offline' });
      }),
      ...Object.values(stores).map((store) =>
        store.state.subscribe((state, previous) => {
          if (state.saveCount !== previous.saveCount) requestRoundAfterSave();
          if (state.quarantineCount !== previous.quarantineCount) void requestRound();
        }),
      ),
    ];
    void syncNow();
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
      clearTimeout(saveTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { activity, start, syncNow };
}
