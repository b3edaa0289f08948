import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { useSignOut } from '@/features/auth/useSignOut';
import { DeleteAccountRow } from '@/features/sync/DeleteAccountRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { formatPhoneNumber } from '@/lib/phoneNumber';
import { UNIT_SYSTEMS } from '@/lib/preferences';
import { useProfile, useSettings } from '@/runtime/hooks';
import { THEME_PREFERENCES } from '@/state/settingsStore';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';

import { LANGUAGE_OPTIONS } from './languageOptions';
import { useUpdateSettings } from './useUpdateSettings';

const DIGIT_OPTIONS = [
  { value: 'latin', label: '1 2 3' },
  { value: 'myanmar', label: '၁ ၂ ၃' },
] as const;

const EXAMPLE_WEIGHT_G = 2500;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const settings = useSettings();
  const profile = useProfile();
  const { formatWeight } = useFormatter();
  const signOut = useSignOut();

  return (
    <Screen title={t('settings.title')}>
      <Card gap="md" padding="lg">
        <ChipGroup
          label={t('settings.language')}
          layout="segmented"
          options={LANGUAGE_OPTIONS}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
        />
        <ChipGroup
          label={t('settings.units')}
          hint={t('settings.unitsExample', { weight: formatWeight(EXAMPLE_WEIGHT_G) })}
          layout="grid"
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`settings.unitSystem.${value}`),
          }))}
          value={settings.unitSystem}
          onChange={(unitSystem) => updateSettings({ unitSystem })}
        />
        <ChipGroup
          label={t('settings.digits')}
          layout="segmented"
          options={DIGIT_OPTIONS}
          value={settings.digits}
          onChange={(digits) => updateSettings({ digits })}
        />
        <ChipGroup
          label={t('settings.theme')}
          layout="segmented"
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themeOption.${value}`),
          }))}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </Card>
      <ListGroup title={t('settings.account')}>
        <ListRow icon={Smartphone} title={formatPhoneNumber(profile?.phone ?? '')} />
        <ListRow
          icon={ShieldAlert}
          title={t('auth.disclaimer.title')}
          onPress={() => router.push('/disclaimer')}
        />
        <ListRow icon={LogOut} title={t('settings.signOut')} chevron={false} onPress={signOut} />
        <DeleteAccountRow />
      </ListGroup>
    </Screen>
  );
}
