import { router } from 'expo-router';
import Sprout from 'lucide-react-native/icons/sprout';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

const TOOLS = [
  { name: 'water', icon: Thermometer },
  { name: 'yeast', icon: Sprout },
  { name: 'weight', icon: Weight },
] as const;

export function ToolRows(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('tools.title')}>
      {TOOLS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`tools.${name}.title`)}
          onPress={() => router.push(`/tools/${name}`)}
        />
      ))}
    </ListGroup>
  );
}
