import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { useAppRuntime } from '@/runtime/hooks';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';

import { DisclaimerText } from './DisclaimerText';
import { useSignOut } from './useSignOut';

export function AcceptDisclaimerScreen(): ReactNode {
  const { t } = useTranslation();
  const { acceptDisclaimer } = useAppRuntime();
  const signOut = useSignOut();

  return (
    <Screen
      header="tab"
      eyebrow={t('auth.disclaimer.title')}
      title={t('auth.disclaimer.heading')}
      actions={<IconButton icon={LogOut} label={t('settings.signOut')} onPress={signOut} />}
      footer={<Button label={t('auth.disclaimer.accept')} onPress={acceptDisclaimer} />}
    >
      <DisclaimerText />
    </Screen>
  );
}
