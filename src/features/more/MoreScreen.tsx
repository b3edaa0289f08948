import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PenLine from 'lucide-react-native/icons/pen-line';
import SettingsIcon from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { ToolRows } from '@/features/tools/ToolRows';
import { useTranslation } from '@/i18n/useTranslation';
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
          icon={CalendarCheck}
          title={t('plan.title')}
          onPress={() => router.push('/plan')}
        />
        <ListRow
          icon={Tag}
          title={t('settings.more.prices')}
          onPress={() => router.push('/prices')}
        />
        <ListRow
          icon={BookOpenText}
          title={t('templates.title')}
          onPress={() => router.push('/templates')}
        />
        <ListRow
          icon={Store}
          title={t('suppliers.title')}
          onPress={() => router.push('/suppliers')}
        />
      </ListGroup>
      <ToolRows />
      <ListGroup title={t('settings.more.reference')}>
        <ListRow
          icon={ClipboardList}
          title={t('settings.more.standards')}
          onPress={() => router.push('/standards')}
        />
        <ListRow icon={LifeBuoy} title={t('guide.title')} onPress={() => router.push('/guide')} />
      </ListGroup>
      <ListGroup title={t('settings.more.app')}>
        <ListRow
          icon={SettingsIcon}
          title={t('settings.title')}
          subtitle={t('settings.summary')}
          onPress={() => router.push('/settings')}
        />
        <ListRow icon={Info} title={t('about.title')} onPress={() => router.push('/about')} />
      </ListGroup>
    </Screen>
  );
}
