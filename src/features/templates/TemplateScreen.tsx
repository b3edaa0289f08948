import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { RecipeTiles } from '@/features/recipes/detail/RecipeTiles';
import { MethodSteps } from '@/features/recipes/method/MethodSteps';
import { ReferenceDataNotice } from '@/features/reference/ReferenceDataNotice';
import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useRecipeActions } from '@/hooks/useRecipes';
import { useIngredients } from '@/hooks/useReferenceData';
import { useSaveOnce } from '@/hooks/useSaveOnce';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateBakersPercent, calculateFlourWeight } from '@/lib/bakersPercent';
import type { RecipeLine } from '@/lib/recipe';
import { useSettings } from '@/runtime/hooks';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { Screen } from '@/ui/Screen';
import { TableCell } from '@/ui/TableCell';
import { TableRow } from '@/ui/TableRow';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/useToast';

import { RECIPE_TEMPLATES } from './catalog/templates';
import { createRecipeFromTemplate, type RecipeTemplate } from './recipeTemplate';

export function TemplateScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const template = RECIPE_TEMPLATES.find((candidate) => candidate.id === id);
  return template ? <TemplatePreview template={template} /> : <Redirect href="/templates" />;
}

function TemplatePreview({ template }: { template: RecipeTemplate }): ReactNode {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { status, retry, byId } = useIngredients();
  const { createRecipe } = useRecipeActions();
  const saveOnce = useSaveOnce();
  const showToast = useToast();
  const recipe = createRecipeFromTemplate(template, language, byId);
  const isReady = status === 'ready';

  function addRecipe(): void {
    saveOnce(() => {
      const recipeId = createRecipe(recipe);
      router.dismissTo('/');
      router.push(`/recipes/${recipeId}`);
      showToast({ message: t('templates.added') });
    });
  }

  return (
    <Screen
      eyebrow={t(`common.productType.${recipe.productType}`)}
      title={recipe.name}
      footer={isReady && <Button icon={Plus} label={t('templates.add')} onPress={addRecipe} />}
    >
      <RecipeTiles recipe={recipe} />
      <ReferenceDataNotice status={status} retry={retry} />
      {isReady && <TemplateLineTable lines={recipe.lines} />}
      <MethodSteps title={t('method.title')} method={recipe.method ?? ''} />
      <Text variant="caption" tone="secondary">
        {t('templates.trialNote')}
      </Text>
    </Screen>
  );
}

function TemplateLineTable({ lines }: { lines: RecipeLine[] }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatWeightParts, inputUnit, unitLabels } = useFormatter();
  const getNames = useIngredientNames();
  const flourG = calculateFlourWeight(lines);

  return (
    <ListGroup>
      <TableRow isHeader label={t('recipes.detail.ingredient')}>
        <TableCell isHeader variant="captionStrong">
          {unitLabels[inputUnit]}
        </TableCell>
        <TableCell isHeader>%</TableCell>
      </TableRow>
      {lines.map((line) => (
        <TableRow key={line.id} label={getNames(line).name}>
          <TableCell tone="primary">{formatWeightParts(line.weightG, inputUnit).value}</TableCell>
          <TableCell tone="info" variant="numberSmall">
            {flourG > 0 ? formatPercent(calculateBakersPercent(line.weightG, flourG)) : '—'}
          </TableCell>
        </TableRow>
      ))}
    </ListGroup>
  );
}
