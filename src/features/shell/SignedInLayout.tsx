import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from './useStackOptions';

/** A deep link opens above the tabs, so that the back button stays in the app. */
export const routerSettings = { anchor: '(tabs)' };

export function SignedInLayout(): ReactNode {
  return <Stack screenOptions={useStackOptions()} />;
}
