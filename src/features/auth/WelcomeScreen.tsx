import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { LANGUAGE_OPTIONS } from '@/features/settings/languageOptions';
import { useUpdateSettings } from '@/features/settings/useUpdateSettings';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppRuntime, useSettings } from '@/runtime/hooks';
import { GUTTER, radii, spacing } from '@/theme';
import { ChipGroup } from '@/ui/ChipGroup';
import { getBottomPanelStyle } from '@/ui/bottomPanelStyle';
import { createStyles } from '@/ui/createStyles';
import { Mascot } from '@/ui/Mascot';
import { Notice } from '@/ui/Notice';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { FillThemeProvider } from '@/ui/ThemeProvider';

import { PhoneForm } from './PhoneForm';

/** In a shorter window, the form would cover the tagline below the large mascot. */
const TALL_WINDOW_HEIGHT = 700;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppRuntime();
  const updateSettings = useUpdateSettings();
  const { language } = useSettings();
  const endReason = useStore(session, (state) => state.endReason);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isTallWindow = height / fontScale >= TALL_WINDOW_HEIGHT;
  // The notice of `endReason` makes the form taller.
  const isNameOnly = !isTallWindow && endReason !== null;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="dark" />}
      <FillThemeProvider fill="accent">
        <ScrollView contentContainerStyle={styles.hero}>
          <Stack align="flex-end">
            <ChipGroup
              accessibilityLabel={t('settings.language')}
              layout="wrap"
              variant="ink"
              options={LANGUAGE_OPTIONS}
              value={language}
              onChange={(selected) => updateSettings({ language: selected })}
            />
          </Stack>
          <Stack align="center" justify="center" gap="sm" style={styles.brand}>
            {!isNameOnly && <Mascot size={isTallWindow ? 184 : 96} />}
            <Text role="heading" variant="display" align="center">
              {t('common.appName')}
            </Text>
            {!isNameOnly && <Text align="center">{t('auth.welcome.tagline')}</Text>}
          </Stack>
        </ScrollView>
      </FillThemeProvider>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Stack style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
          {endReason && <Notice tone="info" message={t(`auth.welcome.${endReason}`)} />}
          <PhoneForm />
        </Stack>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.accent },
  hero: { flexGrow: 1, padding: GUTTER },
  brand: { flexGrow: 1, padding: spacing.md },
  panel: {
    ...getBottomPanelStyle(colors, radii.sheet),
    padding: GUTTER,
    backgroundColor: colors.background,
  },
}));
