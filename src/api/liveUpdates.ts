import { calculateBackoffMs } from '@/lib/backoff';
import type { Services, Unsubscribe } from '@/services/services';

import type { TokenManager } from './tokenManager';

/** The events of `notify_user` and `notify_editors` on the server. Each means "refetch". */
export type LiveEvent = 'records_changed' | 'questions_changed' | 'review_changed';

export interface LiveUpdates {
  /** `listener` also runs each time the socket opens, because events may have been missed. */
  subscribe(event: LiveEvent, listener: () => void): Unsubscribe;
  /** Keeps a socket open whenever the app is in the foreground. */
  start(): Unsubscribe;
}

type SocketServices = Pick<Services, 'apiBaseUrl' | 'openSocket' | 'network' | 'appState'>;

export function createLiveUpdates(services: SocketServices, tokens: TokenManager): LiveUpdates {
  const subscriptions = new Set<{ event: LiveEvent; listener(): void }>();
  let closeSocket: Unsubscribe | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  /** Changes on each disconnect, which cancels an attempt that is waiting for its token. */
  let attemptId = 0;

  function disconnect(): void {
    attemptId += 1;
    clearTimeout(retryTimer);
    closeSocket?.();
    closeSocket = undefined;
  }

  function scheduleReconnect(): void {
    disconnect();
    failureCount += 1;
    retryTimer = setTimeout(reconnect, calculateBackoffMs(failureCount));
  }

  async function reconnect(): Promise<void> {
    disconnect();
    if (!services.appState.isForeground()) return;
    const ownAttemptId = attemptId;
    const accessToken = await tokens.getAccessToken().catch(() => undefined);
    if (ownAttemptId !== attemptId) return;
    if (accessToken === undefined) return scheduleReconnect();

    closeSocket = services.openSocket({
      apiBaseUrl: services.apiBaseUrl,
      accessToken,
      onOpen() {
        failureCount = 0;
        subscriptions.forEach(({ listener }) => listener());
      },
      onEvent(name) {
        subscriptions.forEach(({ event, listener }) => event === name && listener());
      },
      onClose(isRefused) {
        // The refresh that follows ends the session if it was revoked or the account deleted.
        if (isRefused) tokens.invalidateAccessToken(accessToken);
        scheduleReconnect();
      },
    });
  }

  return {
    subscribe(event, listener) {
      const subscription = { event, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    start() {
      const stopFunctions = [
        services.appState.subscribe(reconnect),
        services.network.subscribe((isOnline) => isOnline && reconnect()),
        disconnect,
      ];
      void reconnect();
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
