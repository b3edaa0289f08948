import { router, useLocalSearchParams } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { NEW_RECIPE_KEY } from '@/state/recipeDraftStore';
import { Button } from '@/ui/Button';
import { FormChipGroup } from '@/ui/FormChipGroup';
import { FormNumberField } from '@/ui/FormNumberField';
import { FormTextField } from '@/ui/FormTextField';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

import { RecipeNotFound } from '../RecipeNotFound';
import { useProductTypeOptions } from '../useProductTypeOptions';
import { LineEditor } from './LineEditor';
import { LiveTotalWeight } from './LiveFigures';
import { type EditorSource, useRecipeEditor } from './useRecipeEditor';

export function RecipeEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { recipes, recipeDrafts } = useUserRuntime();

  // Read once: a change that arrives by sync is merged on Save, and never replaces typed text.
  const [source] = useState<EditorSource>(() => {
    const draft = recipeDrafts.state.getState().drafts[id ?? NEW_RECIPE_KEY];
    if (draft) return { baseRecipe: draft.baseRecipe, draftValues: draft.values };
    return { baseRecipe: id === undefined ? undefined : recipes.getRecipe(id) };
  });

  if (id !== undefined && !source.baseRecipe) return <RecipeNotFound />;
  return <RecipeEditor source={source} />;
}

function RecipeEditor({ source }: { source: EditorSource }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const productTypeOptions = useProductTypeOptions();
  const { form, submitForm } = useRecipeEditor(source);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, getValues, setFocus } = form;
  const { focus } = useLocalSearchParams<{ focus?: 'method' }>();
  const hasLines = useWatch({ control, compute: ({ lines }) => lines.length > 0 });

  function focusLines(): void {
    if (getValues('lines').length === 0) setIsPickerOpen(true);
    else setFocus(getValues('percentBasis') ? 'baseText' : 'lines.0.weightText');
  }

  return (
    <Screen
      title={t(source.baseRecipe ? 'recipes.editor.editTitle' : 'recipes.editor.newTitle')}
      footer={
        <Row gap="lg">
          <LiveTotalWeight control={control} />
          <Button flex label={t('common.save')} onPress={submitForm} />
        </Row>
      }
    >
      {source.draftValues && <Notice message={t('recipes.editor.draftRestored')} />}
      <Row align="flex-start">
        <FormTextField
          flex={2.2}
          control={control}
          name="name"
          label={t('recipes.editor.name')}
          placeholder={t('recipes.editor.namePlaceholder')}
          autoFocus={!source.baseRecipe && !source.draftValues}
          onNext={() => setFocus('yieldCount')}
        />
        <FormNumberField
          flex={fontScale}
          control={control}
          name="yieldCount"
          label={t('recipes.yieldCount')}
          keyboardType="number-pad"
          onNext={focusLines}
        />
      </Row>
      <FormChipGroup
        control={control}
        name="productType"
        layout="grid"
        accessibilityLabel={t('recipes.productType')}
        options={productTypeOptions}
      />
      <LineEditor form={form} isPickerOpen={isPickerOpen} onChangePickerOpen={setIsPickerOpen} />
      {!hasLines && !source.baseRecipe && (
        <Button
          variant="secondary"
          icon={BookOpenText}
          label={t('templates.title')}
          onPress={() => router.replace('/templates')}
        />
      )}
      <FormTextField
        multiline
        control={control}
        name="method"
        label={t('method.label')}
        placeholder={t('method.placeholder')}
        hint={t('method.hint')}
        autoFocus={focus === 'method'}
      />
    </Screen>
  );
}
