import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppRuntime } from '@/runtime/hooks';
import { FONT_ASSETS } from '@/ui/fonts';
import { useTheme } from '@/ui/ThemeProvider';
import { UiProvider } from '@/ui/UiProvider';

import { UserProviders } from './UserProviders';
import { useStackOptions } from './useStackOptions';

export function RootLayout(): ReactNode {
  const { currentUser, session } = useAppRuntime();
  const user = useStore(currentUser);
  const hasAccepted = useStore(session, ({ profile }) => Boolean(profile?.disclaimerAcceptedAt));
  const systemBarStyle = useTheme().colorScheme === 'dark' ? 'light' : 'dark';
  const stackOptions = useStackOptions();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  // The key closes the previous user's sheets and dialogs together with their screens.
  return (
    <UserProviders key={user?.userId} user={user}>
      <UiProvider>
        <StatusBar style={systemBarStyle} />
        <NavigationBar style={systemBarStyle} />
        <Stack screenOptions={stackOptions}>
          <Stack.Protected guard={user !== null && hasAccepted}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={user !== null && !hasAccepted}>
            <Stack.Screen name="accept-disclaimer" />
          </Stack.Protected>
          <Stack.Protected guard={user === null}>
            <Stack.Screen name="welcome" />
            <Stack.Screen name="code" />
          </Stack.Protected>
        </Stack>
      </UiProvider>
    </UserProviders>
  );
}
