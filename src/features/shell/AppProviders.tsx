import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { AppRuntime } from '@/runtime/createAppRuntime';
import { AppRuntimeContext } from '@/runtime/hooks';
import { ThemeProvider } from '@/ui/ThemeProvider';

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactNode {
  const theme = useStore(runtime.settings, (settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();

  return (
    <AppRuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <ThemeProvider
          colorScheme={theme === 'system' ? systemScheme : theme}
          fontScale={fontScale}
        >
          {children}
        </ThemeProvider>
      </I18nextProvider>
    </AppRuntimeContext>
  );
}
