import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import type { RecipeEstimates } from '@/lib/estimates';
import type { Recipe } from '@/lib/recipe';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { StatTile } from '@/ui/StatTile';
import { Text } from '@/ui/Text';

import { AwReading } from './AwReading';
import { DisclaimerLine } from './DisclaimerLine';
import { EstimateNotices } from './EstimateNotices';
import { SuggestionList } from './SuggestionList';
import { useEstimateTexts } from './useEstimateTexts';
import { WarmerRuleNotice } from './WarmerRuleNotice';

interface EstimatePanelProps {
  recipe: Recipe;
  estimates: RecipeEstimates;
  onOpenStorage: () => void;
}

export function EstimatePanel({ recipe, estimates, onOpenStorage }: EstimatePanelProps): ReactNode {
  const { t } = useTranslation();
  const { formatFixed, formatNumber } = useFormatter();
  const { getDayUnit } = useEstimateTexts();
  const { waterActivity, ph, shelfLife, suggestions } = estimates;
  const days = shelfLife.status === 'ok' ? shelfLife.days : null;

  return (
    <Card gap="md" testID="estimate-panel">
      <Text role="heading" variant="subheading">
        {t('estimates.title')}
      </Text>
      {waterActivity.status === 'ok' && <AwReading waterActivity={waterActivity} />}
      <Row>
        {waterActivity.status !== 'ok' && <StatTile label="aW" value="—" />}
        <StatTile testID="ph" label="pH" value={ph === null ? '—' : formatFixed(ph, 1)} />
        <StatTile
          testID="shelf-life"
          label={t('estimates.shelfLife.name')}
          value={days === null ? '—' : formatNumber(days)}
          unit={days === null ? undefined : getDayUnit(days)}
        />
      </Row>
      <EstimateNotices
        estimates={estimates}
        onEditRecipe={() => router.push(`/recipes/${recipe.id}/edit`)}
        onOpenStorage={onOpenStorage}
      />
      {days !== null && (
        <WarmerRuleNotice storageType={recipe.storageType} storageTempC={recipe.storageTempC} />
      )}
      <SuggestionList suggestions={suggestions} />
      <Button
        variant="secondary"
        size="small"
        icon={SlidersHorizontal}
        label={t('reformulate.title')}
        onPress={() => router.push(`/recipes/${recipe.id}/reformulate`)}
      />
      <DisclaimerLine />
    </Card>
  );
}
