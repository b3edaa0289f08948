import type { AxiosInstance } from 'axios';
import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPublicClient } from '@/api/client';
import { createTokenManager, type SessionEndReason } from '@/api/tokenManager';
import type { ApiSchemas, Profile } from '@/api/types';
import { createI18n } from '@/i18n/createI18n';
import type { Services, Unsubscribe } from '@/services/services';
import { createLocalAccountStore, type LocalAccountStore } from '@/state/localAccountStore';
import { createSessionStore, type Session } from '@/state/sessionStore';
import { createSettingsStore, type SettingsStore } from '@/state/settingsStore';

import { createUserRuntime, type UserRuntime } from './createUserRuntime';
import { startProfileSync } from './profileSync';
import { transferUserData } from './transferUserData';
import { openUserStorage } from './userStorage';

/** The state that outlives a sign-out, and the session's life cycle. */
export interface AppRuntime {
  services: Services;
  i18n: i18n;
  publicApi: AxiosInstance;
  settings: SettingsStore;
  session: StoreApi<Session>;
  localAccounts: LocalAccountStore;
  currentUser: StoreApi<UserRuntime | null>;
  /** Starts the signed-in user's background work, and returns the function that stops it. */
  startUser(user: UserRuntime): Unsubscribe;
  signIn(response: ApiSchemas['VerifyResponse']): Promise<void>;
  acceptDisclaimer(): void;
  /** Every reason but `expired` also wipes the user's data from this phone. */
  endSession(reason: SessionEndReason | 'signed_out'): Promise<void>;
}

export function createAppRuntime(services: Services): AppRuntime {
  const deviceStorage = services.openStorage('device');
  const settings = createSettingsStore(deviceStorage);
  const session = createSessionStore(deviceStorage);
  const localAccounts = createLocalAccountStore(deviceStorage);
  const publicApi = createPublicClient(services);

  const i18n = createI18n(settings.getState().language);
  settings.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  const storedProfile = session.getState().profile;
  const currentUser = createStore(() => (storedProfile ? openUser(storedProfile.id) : null));
  let stopBackgroundWork: Unsubscribe[] = [];

  function updateProfile(changes: Partial<Profile>): void {
    const { profile } = session.getState();
    if (profile) session.setState({ profile: { ...profile, ...changes } });
  }

  function openUser(userId: string): UserRuntime {
    const tokens = createTokenManager({
      userId,
      publicClient: publicApi,
      secureStore: services.secureStore,
      now: services.now,
      isOnline: services.network.isOnline,
      onRole: (role) => updateProfile({ role }),
      onSessionEnd: (reason) => void endSession(reason),
    });
    return createUserRuntime(services, userId, tokens);
  }

  /** The number's earlier account has another id after a database restore or a deletion. */
  function resolvePreviousAccount(response: ApiSchemas['VerifyResponse']): void {
    const { profile, previousAccountState } = response;
    const previousUserId = localAccounts.getUserId(profile.phone);
    if (previousUserId === undefined || previousUserId === profile.id) return;
    if (previousAccountState === 'deleted') openUser(previousUserId).wipe();
    if (previousAccountState === 'lost') {
      transferUserData(openUser(previousUserId), openUserStorage(services, profile.id));
    }
  }

  function stopUser(): void {
    stopBackgroundWork.forEach((stop) => stop());
    stopBackgroundWork = [];
  }

  async function endSession(reason: SessionEndReason | 'signed_out'): Promise<void> {
    const user = currentUser.getState();
    const { profile } = session.getState();
    if (!user || !profile) return;
    stopUser();
    if (reason !== 'expired') {
      user.wipe();
      localAccounts.setUserId(profile.phone, undefined);
    }
    currentUser.setState(null, true);
    session.setState({ profile: null, endReason: reason === 'signed_out' ? null : reason });

    const refreshToken = await user.tokens.clearTokens();
    if (reason === 'signed_out' && refreshToken) {
      // Offline, the token stays valid on the server until it expires, but no device holds it.
      publicApi.post('/auth/sign-out', { refreshToken }).catch(() => undefined);
    }
  }

  return {
    services,
    i18n,
    publicApi,
    settings,
    session,
    localAccounts,
    currentUser,
    endSession,
    startUser(user) {
      stopBackgroundWork = [
        user.start(),
        startProfileSync({ services, api: user.api, session, settings }),
      ];
      return stopUser;
    },
    async signIn(response) {
      const { profile } = response;
      resolvePreviousAccount(response);
      localAccounts.setUserId(profile.phone, profile.id);
      const user = openUser(profile.id);
      await user.tokens.setTokens(response);
      session.setState({ profile, endReason: null });
      currentUser.setState(user, true);
    },
    acceptDisclaimer() {
      updateProfile({ disclaimerAcceptedAt: new Date(services.now()).toISOString() });
    },
  };
}
