import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PenLine from 'lucide-react-native/icons/pen-line';
import SettingsIcon from 'lucide-react-native/icons/settings';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/runtime/hooks';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Screen header="tab" eyebrow={t('common.appName')} title={t('shell.tabs.more')}>
      {profile?.role === 'editor' && (
        <ListGroup title={t('editor.staff')}>
          <ListRow
            icon={PenLine}
            title={t('editor.title')}
            subtitle={t('editor.summary')}
            onPress={() => router.push('/editor')}
          />
        </ListGroup>
      )}
      <ListGroup title={t('settings.more.bakery')}>
        <ListRow
          icon={Tag}
          title={t('settings.more.prices')}
          onPress={() => router.push('/prices')}
        />
      </ListGroup>
      <ListGroup title={t('settings.more.reference')}>
        <ListRow
          icon={ClipboardList}
          title={t('settings.more.standards')}
          onPress={() => router.push('/standards')}
        />
      </ListGroup>
      <ListGroup title={t('settings.more.app')}>
        <ListRow
          icon={SettingsIcon}
          title={t('settings.title')}
          subtitle={t('settings.summary')}
          onPress={() => router.push('/settings')}
        />
      </ListGroup>
    </Screen>
  );
}
