import { registerRootComponent } from 'expo';
import { loadAsync as loadFontsAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/features/shell/AppProviders';
import { createAppRuntime } from '@/runtime/createAppRuntime';
import type { Services } from '@/services/services';
import { FONT_ASSETS } from '@/ui/fonts';

const routeContext = require.context('../app', true, /\.tsx$/);

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  // The files load while the stores open and the routes initialise. RootLayout handles a failure.
  loadFontsAsync(FONT_ASSETS).catch(() => undefined);
  const runtime = createAppRuntime(services);

  function App(): ReactNode {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
