import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import { PreservativeWarning } from '@/features/estimates/preservative/PreservativeWarning';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { countBatches, listBatches } from '@/lib/batchSplit';
import type { PlannedRecipe } from '@/lib/productionPlan';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { BatchRow } from './BatchRow';
import { getCheckedBatch } from './checkedBatch';
import { formatPieces } from './planTexts';

const MAX_INLINE_BATCHES = 6;

interface PlannedRecipeCardProps {
  plannedRecipe: PlannedRecipe;
  onEdit: () => void;
}

export function PlannedRecipeCard({ plannedRecipe, onEdit }: PlannedRecipeCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { recipeId, name, pieceCount, groups, exceedsCapacity } = plannedRecipe;
  const checkedBatch = getCheckedBatch(plannedRecipe);
  const batchCount = countBatches(groups);
  const pieces = formatPieces(pieceCount, t, formatter);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <Card gap="sm" testID="planned-recipe">
      <Row>
        <Text flex role="heading" variant="subheading">
          {name}
        </Text>
        <Button
          variant="secondary"
          size="small"
          icon={Pencil}
          label={pieces}
          accessibilityLabel={t('plan.editPieces', { name, pieces })}
          onPress={onEdit}
        />
      </Row>
      {checkedBatch && (
        <PreservativeWarning recipe={checkedBatch} noLimitMessage={t('plan.noPreservativeLimit')} />
      )}
      {exceedsCapacity && <Notice tone="warning" message={t('plan.capacity.exceeded')} />}
      <Stack gap="none">
        {listBatches(groups, MAX_INLINE_BATCHES).map((batch, index) => (
          <Stack key={index} gap="none">
            <Divider />
            <BatchRow recipeId={recipeId} batch={batch} index={index} />
          </Stack>
        ))}
      </Stack>
      {batchCount > MAX_INLINE_BATCHES && (
        <Button
          variant="ghost"
          size="small"
          label={t('plan.allBatches', { batchCount: formatter.formatNumber(batchCount) })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet visible body="list" title={name} subtitle={pieces} onClose={closeSheet}>
          <List
            separator="divider"
            data={listBatches(groups)}
            renderItem={({ item, index }) => (
              <BatchRow recipeId={recipeId} batch={item} index={index} onOpen={closeSheet} />
            )}
          />
        </Sheet>
      )}
    </Card>
  );
}
