import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand/vanilla';

import type { Profile } from '@/api/types';
import type { Services, Unsubscribe } from '@/services/services';
import { subscribeToResume } from '@/services/subscribeToResume';
import type { Session } from '@/state/sessionStore';
import type { Settings } from '@/state/settingsStore';

interface ProfileSyncOptions {
  services: Services;
  api: AxiosInstance;
  session: StoreApi<Session>;
  settings: StoreApi<Settings>;
}

/**
 * Sends the language and the disclaimer acceptance, both of which can change offline, and
 * receives the current role. The request is idempotent, so a failed one needs no queue.
 */
export function startProfileSync(options: ProfileSyncOptions): Unsubscribe {
  const { services, api, session, settings } = options;
  const getAcceptedAt = (): string | null =>
    session.getState().profile?.disclaimerAcceptedAt ?? null;

  async function syncProfile(): Promise<void> {
    const { data: profile } = await api.patch<Profile>('/profile', {
      language: settings.getState().language,
      disclaimerAccepted: getAcceptedAt() ? true : undefined,
    });
    if (session.getState().profile?.id !== profile.id) return;
    const disclaimerAcceptedAt = profile.disclaimerAcceptedAt ?? getAcceptedAt();
    session.setState({ profile: { ...profile, disclaimerAcceptedAt } });
  }

  function requestProfileSync(): void {
    // The next reconnect, foreground or start repeats a failed request.
    syncProfile().catch(() => undefined);
  }

  const subscriptions = [
    subscribeToResume(services, requestProfileSync),
    settings.subscribe((current, previous) => {
      if (current.language !== previous.language) requestProfileSync();
    }),
    session.subscribe((_, previous) => {
      if (getAcceptedAt() && !previous.profile?.disclaimerAcceptedAt) requestProfileSync();
    }),
  ];
  requestProfileSync();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
