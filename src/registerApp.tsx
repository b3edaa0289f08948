import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/features/shell/AppProviders';
import { createAppRuntime } from '@/runtime/createAppRuntime';
import type { Services } from '@/services/services';

const routeContext = require.context('../app', true, /\.tsx$/);

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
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
