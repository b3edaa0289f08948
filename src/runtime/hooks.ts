import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Profile } from '@/api/types';
import type { Services } from '@/services/services';
import type { Settings } from '@/state/settingsStore';

import type { AppRuntime } from './createAppRuntime';
import type { UserRuntime } from './createUserRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);
export const UserRuntimeContext = createContext<UserRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime was called outside AppProviders.');
  return runtime;
}

export function useUserRuntime(): UserRuntime {
  const user = use(UserRuntimeContext);
  if (!user) throw new Error('useUserRuntime was called while no user is signed in.');
  return user;
}

export function useServices(): Services {
  return useAppRuntime().services;
}

export function useSettings(): Settings {
  return useStore(useAppRuntime().settings);
}

/** Null while signed out. */
export function useProfile(): Profile | null {
  return useStore(useAppRuntime().session, (session) => session.profile);
}
