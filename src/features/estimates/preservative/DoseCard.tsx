import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';

import { useReferenceData } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import type { RecipeContent } from '@/lib/recipe';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import { useEstimateTexts } from '../useEstimateTexts';

/** The saved dose in grams, to show below a batch's lines; absent without a dose. */
export function DoseCard({ recipe }: { recipe: RecipeContent }): ReactNode {
  const { t } = useTranslation();
  const { describeDose } = useEstimateTexts();
  const dose = describeDose(recipe, useReferenceData().data);
  if (!dose) return null;

  return (
    <ListGroup testID="dose-card">
      <ListRow
        icon={FlaskConical}
        title={dose.name}
        subtitle={`${t('estimates.preservative.title')} · ${dose.ppm}`}
        value={dose.weight}
        valueTone="primary"
      />
    </ListGroup>
  );
}
