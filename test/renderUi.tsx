import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n } from '@/i18n/createI18n';
import { TranslationProvider } from '@/i18n/useTranslation';
import { ThemeProvider } from '@/ui/ThemeProvider';
import { UiProvider } from '@/ui/UiProvider';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

/** Renders a component with the kit's providers, and without the app's routes and stores. */
export function renderUi(element, { colorScheme = 'light', language = 'en', fontScale = 1 } = {}) {
  const i18n = createI18n(language);
  return render(element, {
    wrapper: ({ children }) => (
      <SafeAreaProvider initialMetrics={METRICS}>
        <TranslationProvider i18n={i18n} language={language}>
          <ThemeProvider colorScheme={colorScheme} fontScale={fontScale}>
            <UiProvider>{children}</UiProvider>
          </ThemeProvider>
        </TranslationProvider>
      </SafeAreaProvider>
    ),
  });
}
