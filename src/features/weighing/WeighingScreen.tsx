import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useCallback, useState } from 'react';

import { PreservativeWarning } from '@/features/estimates/preservative/PreservativeWarning';
import { RecipeTiles } from '@/features/recipes/detail/RecipeTiles';
import { MethodSteps } from '@/features/recipes/method/MethodSteps';
import { RecipeNotFound } from '@/features/recipes/RecipeNotFound';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecipe } from '@/hooks/useRecipes';
import { useIngredients } from '@/hooks/useReferenceData';
import { useTrySave } from '@/hooks/useTrySave';
import { useTranslation } from '@/i18n/useTranslation';
import { parseValidNumber } from '@/lib/numberInput';
import { calculateTotalWeight, type RecipeContent } from '@/lib/recipe';
import { FACTOR_DECIMALS, scaleLines, scaleYieldCount } from '@/lib/scaling';
import { useServices, useUserRuntime } from '@/runtime/hooks';
import type { WeighingBatch } from '@/state/weighingStore';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { navigateBack } from '@/ui/navigateBack';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useConfirm } from '@/ui/useConfirm';

import { NextItemCard } from './NextItemCard';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useWeighingItems } from './useWeighingItems';
import { useWeighingProgress } from './useWeighingProgress';
import { WeighingLine } from './WeighingLine';

const PIECE_COUNT_RULES = { max: Infinity, isInteger: true };
/** The toolbar does not scroll, so large text must leave room for the lines. */
const TOOLBAR_MAX_FONT_SCALE = 1.1;

export function WeighingScreen(): ReactNode {
  const params = useLocalSearchParams<{
    id: string;
    factor?: string;
    pieces?: string;
    batch?: string;
  }>();
  const recipe = useRecipe(params.id);
  const { byId } = useIngredients();
  const factor = Number(params.factor ?? 1);
  if (!recipe || !Number.isFinite(factor) || factor <= 0) return <RecipeNotFound />;

  // Scaling rounds to 0.1 g, which would change the saved weights of an unscaled batch.
  const lines = factor === 1 ? recipe.lines : scaleLines(recipe.lines, factor, byId);
  const pieceCount = parseValidNumber(params.pieces ?? '', PIECE_COUNT_RULES) ?? undefined;
  const yieldCount = pieceCount ?? scaleYieldCount(recipe.yieldCount, factor);
  return (
    <Weighing
      recipe={{ ...recipe, lines, yieldCount }}
      batch={{ recipeId: recipe.id, factor, pieceCount, batchKey: params.batch }}
    />
  );
}

function Weighing({ recipe, batch }: { recipe: RecipeContent; batch: WeighingBatch }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber, formatWeight } = useFormatter();
  const { keepAwake } = useServices();
  const { plan } = useUserRuntime();
  const trySave = useTrySave();
  const confirm = useConfirm();
  const items = useWeighingItems(recipe);
  const { checkedKeys, hasOutdatedItems, resumedFrom, toggleItem, clearProgress } =
    useWeighingProgress(batch, items);
  // Read once, so that the notice does not appear while Finish closes the screen.
  const [isAlreadyWeighed] = useState(() =>
    plan.state.getState().weighedBatchKeys.some((key) => key === batch.batchKey),
  );
  // The footer button moves on to the next item, so a double tap would check an unweighed one.
  const runUnlessDoubleTap = useDoubleTapGuard();
  useFocusEffect(useCallback(() => keepAwake.acquire(), [keepAwake]));

  const nextItem = items.find((item) => !checkedKeys.includes(item.key));
  const progressText = t('weighing.progress', {
    checkedCount: formatNumber(checkedKeys.length),
    itemCount: formatNumber(items.length),
  });

  async function confirmRestart(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('weighing.restartTitle'),
      message: t('weighing.restartMessage'),
      confirmLabel: t('weighing.restart'),
    });
    if (isConfirmed) clearProgress();
  }

  function finishWeighing(): void {
    const { batchKey } = batch;
    if (batchKey !== undefined && !trySave(() => plan.markWeighed(batchKey))) return;
    navigateBack();
    clearProgress();
  }

  return (
    <Screen
      eyebrow={
        batch.factor === 1
          ? t('weighing.title')
          : t('weighing.scaledTitle', { factor: formatNumber(batch.factor, FACTOR_DECIMALS) })
      }
      title={recipe.name}
      actions={
        (checkedKeys.length > 0 || hasOutdatedItems) && (
          <IconButton icon={RotateCcw} label={t('weighing.restart')} onPress={confirmRestart} />
        )
      }
      toolbar={
        <>
          <Row wrap justify="space-between">
            <Text variant="bodyStrong" maxFontSizeMultiplier={TOOLBAR_MAX_FONT_SCALE}>
              {progressText}
            </Text>
            <Text variant="note" tone="secondary" maxFontSizeMultiplier={TOOLBAR_MAX_FONT_SCALE}>
              {t('recipes.total')} {formatWeight(calculateTotalWeight(recipe.lines))}
            </Text>
          </Row>
          <ProgressBar progress={checkedKeys.length / items.length} label={progressText} />
        </>
      }
      footer={
        nextItem ? (
          <Button
            icon={Check}
            label={t('weighing.check', { name: nextItem.name })}
            onPress={() => runUnlessDoubleTap(() => toggleItem(nextItem.key))}
          />
        ) : (
          <Button
            variant="ink"
            label={t('weighing.finish')}
            onPress={() => runUnlessDoubleTap(finishWeighing)}
          />
        )
      }
    >
      {isAlreadyWeighed && <Notice tone="warning" message={t('weighing.alreadyWeighed')} />}
      {hasOutdatedItems && <Notice tone="warning" message={t('weighing.recipeChanged')} />}
      {resumedFrom !== undefined && (
        <Notice message={t('weighing.resumed', { time: formatDateTime(resumedFrom) })} />
      )}
      <PreservativeWarning recipe={recipe} />
      <NextItemCard item={nextItem} />
      <ListGroup>
        {items.map((item) => (
          <WeighingLine
            key={item.key}
            item={item}
            isChecked={checkedKeys.includes(item.key)}
            onPress={() => toggleItem(item.key)}
          />
        ))}
      </ListGroup>
      <RecipeTiles recipe={recipe} />
      {recipe.method && <MethodSteps title={t('method.title')} method={recipe.method} />}
    </Screen>
  );
}
