import { router } from 'expo-router';
import Cake from 'lucide-react-native/icons/cake';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ComponentProps, ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import type { ProductType } from '@/lib/recipe';
import { useSettings } from '@/runtime/hooks';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { RECIPE_TEMPLATES } from './catalog/templates';

const ICON_TILES: Record<ProductType, ComponentProps<typeof IconTile>> = {
  bread_dough: { icon: Wheat, fill: 'info' },
  sweet_dough: { icon: Croissant, fill: 'accent' },
  sponge_cake: { icon: Cake, fill: 'primary' },
  butter_cake: { icon: CakeSlice, fill: 'primary' },
  cookie: { icon: Cookie, fill: 'accent' },
  other: { icon: ChefHat, fill: 'accent' },
};

export function TemplateListScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useSettings();

  return (
    <Screen title={t('templates.title')}>
      <Text tone="secondary">{t('templates.intro')}</Text>
      {RECIPE_TEMPLATES.map((template) => (
        <Card
          key={template.id}
          testID="template-card"
          padding="md"
          onPress={() => router.push(`/templates/${template.id}`)}
        >
          <Row gap="md">
            <IconTile {...ICON_TILES[template.productType]} />
            <Stack flex gap="none">
              <Text variant="subheading">{template[language].name}</Text>
              <Text variant="caption" tone="secondary">
                {template[language].summary}
              </Text>
            </Stack>
            <Icon icon={ChevronRight} />
          </Row>
        </Card>
      ))}
    </Screen>
  );
}
