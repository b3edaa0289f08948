import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Menu from 'lucide-react-native/icons/menu';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';

import { useUnreadCount } from '@/features/questions/queries';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { TabBar } from '@/ui/TabBar';
import { useTheme } from '@/ui/ThemeProvider';

const TABS = [
  { key: 'index', icon: ChefHat },
  { key: 'learn', icon: BookOpen },
  { key: 'questions', icon: MessagesSquare },
  { key: 'more', icon: Menu },
] as const;

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const unreadCount = useUnreadCount();
  const number = formatNumber(unreadCount);
  const unreadBadge = { text: number, description: t('questions.unreadCount', { number }) };
  const tabs = TABS.map((tab) => ({
    ...tab,
    label: t(`shell.tabs.${tab.key}`),
    badge: tab.key === 'questions' && unreadCount > 0 ? unreadBadge : undefined,
  }));

  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      tabBar={({ state, navigation }) => (
        <TabBar<string>
          tabs={tabs}
          activeKey={state.routeNames[state.index] ?? 'index'}
          onSelect={(key) => navigation.navigate(key)}
        />
      )}
    />
  );
}
