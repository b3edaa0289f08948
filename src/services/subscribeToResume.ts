import type { Services, Unsubscribe } from './services';

/** Calls `listener` each time the network returns or the app comes to the foreground. */
export function subscribeToResume(
  { network, appState }: Pick<Services, 'network' | 'appState'>,
  listener: () => void,
): Unsubscribe {
  const subscriptions = [
    network.subscribe((isOnline) => isOnline && listener()),
    appState.subscribe((isForeground) => isForeground && listener()),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
