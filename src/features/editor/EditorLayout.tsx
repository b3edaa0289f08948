import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from '@/features/shell/useStackOptions';
import { useProfile } from '@/runtime/hooks';

/** Closes every route under /editor to other roles, also when a deep link opens one. */
export function EditorLayout(): ReactNode {
  const profile = useProfile();
  const stackOptions = useStackOptions();
  if (profile?.role !== 'editor') return <Redirect href="/more" />;
  return <Stack screenOptions={stackOptions} />;
}
