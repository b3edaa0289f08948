import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { TranslationProvider } from '@/i18n/useTranslation';
import type { AppRuntime } from '@/runtime/createAppRuntime';
import { AppRuntimeContext } from '@/runtime/hooks';
import { ThemeProvider } from '@/ui/ThemeProvider';

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactNode {
  const theme = useStore(runtime.settings, (settings) => settings.theme);
  const language = useStore(runtime.settings, (settings) => settings.language);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();

  return (
    <AppRuntimeContext value={runtime}>
      <TranslationProvider i18n={runtime.i18n} language={language}>
        <ThemeProvider
          colorScheme={theme === 'system' ? systemScheme : theme}
          fontScale={fontScale}
        >
          {children}
        </ThemeProvider>
      </TranslationProvider>
    </AppRuntimeContext>
  );
}
