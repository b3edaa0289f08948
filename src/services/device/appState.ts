import { AppState } from 'react-native';

import type { AppStateMonitor } from '../services';

// iOS reports "inactive" during a system prompt, while the app is still on screen.
export const appStateMonitor: AppStateMonitor = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'inactive') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};
