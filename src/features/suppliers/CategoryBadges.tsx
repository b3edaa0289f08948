import Cog from 'lucide-react-native/icons/cog';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Milk from 'lucide-react-native/icons/milk';
import Package from 'lucide-react-native/icons/package';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';

import type { Supplier } from '@/api/types';
import { useTranslation } from '@/i18n/useTranslation';
import type { SupplierCategory } from '@/lib/content';
import { Badge, type BadgeTone } from '@/ui/Badge';
import type { IconComponent } from '@/ui/Icon';
import { Row } from '@/ui/Row';

const CATEGORY_ICONS: Record<SupplierCategory, IconComponent> = {
  flour: Wheat,
  dairy: Milk,
  packaging: Package,
  equipment: Cog,
  additives: FlaskConical,
};

export function CategoryBadges({
  categories,
  tone,
}: Pick<Supplier, 'categories'> & { tone?: BadgeTone }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      {categories.map((category) => (
        <Badge
          key={category}
          tone={tone}
          icon={CATEGORY_ICONS[category]}
          label={t(`suppliers.category.${category}`)}
        />
      ))}
    </Row>
  );
}
