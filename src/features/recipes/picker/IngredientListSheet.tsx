import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ReferenceDataNotice } from '@/features/reference/ReferenceDataNotice';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { RECIPE_LIMITS } from '@/lib/recipe';
import { countCodePoints, isBlank } from '@/lib/text';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { List } from '@/ui/List';
import { SearchField } from '@/ui/SearchField';
import { Sheet, type SheetProps } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { createCustomChoice, type IngredientChoice } from './ingredientChoices';
import { hasExactName, listPickerItems } from './pickerItems';
import { useIngredientChoices } from './useIngredientChoices';

interface IngredientListSheetProps extends Pick<
  SheetProps,
  'title' | 'onClose' | 'footer' | 'isDirty'
> {
  query: string;
  onChangeQuery: (query: string) => void;
  /** Custom ingredients that are not in a saved recipe yet; they are listed first. */
  unsavedChoices?: readonly IngredientChoice[];
  renderChoice: (choice: IngredientChoice) => ReactNode;
  /** Without it, only reference ingredients are offered. */
  onCreateCustom?: (choice: IngredientChoice) => void;
}

/** The searchable list that the single and the multiple picker share. */
export function IngredientListSheet({
  query,
  onChangeQuery,
  unsavedChoices = [],
  renderChoice,
  onCreateCustom,
  ...sheetProps
}: IngredientListSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { status, retry, recentChoices, referenceChoices } = useIngredientChoices();

  const customName = query.trim();
  const nameLength = countCodePoints(customName);
  const isNameTooLong = nameLength > RECIPE_LIMITS.nameLength;
  const leadingChoices = [...unsavedChoices, ...recentChoices].filter(
    (choice) => onCreateCustom !== undefined || choice.ingredient.customName === undefined,
  );
  const items = listPickerItems(leadingChoices, referenceChoices, customName);
  const isNameListed = items.some(
    (item) => item.type === 'choice' && hasExactName(item.choice, customName),
  );
  const isNewName = !isBlank(customName) && !isNameTooLong && !isNameListed;
  const lengthError = t('validation.tooLong', {
    max: formatNumber(RECIPE_LIMITS.nameLength),
    length: formatNumber(nameLength),
  });

  const toolbar = (
    <Field
      hint={onCreateCustom && t('recipes.picker.customHint')}
      error={isNameTooLong ? lengthError : undefined}
    >
      <SearchField
        placeholder={t('recipes.picker.search')}
        value={query}
        onChangeText={onChangeQuery}
      />
    </Field>
  );

  const listFooter = (
    <Stack style={styles.listFooter}>
      {status === 'ready' && items.length === 0 && (
        <Text tone="secondary" align="center">
          {t('common.noResults')}
        </Text>
      )}
      {onCreateCustom && isNewName && (
        <Button
          variant="dashed"
          icon={Plus}
          label={t('recipes.picker.addCustom', { name: customName })}
          onPress={() => onCreateCustom(createCustomChoice({ customName, isFlour: false }))}
        />
      )}
      {status !== 'ready' && <ReferenceDataNotice status={status} retry={retry} />}
    </Stack>
  );

  return (
    <Sheet {...sheetProps} visible body="list" toolbar={toolbar}>
      <List
        // A new query remounts the list, so that its results start at the top.
        key={customName}
        separator="divider"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) =>
          item.type === 'choice' ? (
            <>{renderChoice(item.choice)}</>
          ) : (
            <Text role="heading" variant="label" tone="secondary" style={styles.heading}>
              {t(`recipes.picker.${item.key}`)}
            </Text>
          )
        }
        ListFooterComponent={listFooter}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  listFooter: { paddingTop: spacing.md },
});
