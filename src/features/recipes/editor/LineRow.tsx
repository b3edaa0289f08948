import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useTranslation } from '@/i18n/useTranslation';
import type { WeightUnit } from '@/lib/units';
import type { LineFormValues } from '@/state/recipeDraftStore';
import { spacing } from '@/theme';
import { Field } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';
import { NumberField } from '@/ui/NumberField';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useFormInput } from '@/ui/useFormInput';

import { FlourIcon } from '../FlourIcon';
import { LivePercent, LiveWeight } from './LiveFigures';
import { readLineWeight, type RecipeFormControl } from './recipeForm';

/** In a narrower window the live figure sits below the name, in place of the second name. */
const PERCENT_COLUMN_MIN_WINDOW_WIDTH = 350;

interface LineRowProps {
  control: RecipeFormControl;
  /** Its text is not updated while typing; the row reads that from the form. */
  line: LineFormValues;
  index: number;
  weightUnit: WeightUnit;
  /** The line's field that the open view edits. */
  textName: 'weightText' | 'percentText';
  autoFocus: boolean;
  onFocus: () => void;
  onNext?: () => void;
  onPressOptions: () => void;
}

export function LineRow({
  control,
  line,
  index,
  weightUnit,
  textName,
  autoFocus,
  onFocus,
  onNext,
  onPressOptions,
}: LineRowProps): ReactNode {
  const { t } = useTranslation();
  const { unitLabels } = useFormatter();
  const { name, secondaryName } = useIngredientNames()(line);
  const input = useFormInput({ control, name: `lines.${index}.${textName}` });
  const typedLine = { ...line, [textName]: input.value };
  const isPercent = textName === 'percentText';
  const unitLabel = isPercent ? '%' : unitLabels[weightUnit];
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < PERCENT_COLUMN_MIN_WINDOW_WIDTH;
  const liveFigure = isPercent ? (
    <LiveWeight line={typedLine} unit={weightUnit} />
  ) : (
    <LivePercent weightG={readLineWeight(typedLine, weightUnit)} />
  );

  return (
    <Stack testID="editor-line" style={styles.line}>
      <Field error={input.error}>
        <Row wrap gap="xs">
          <Stack gap="none" style={styles.names}>
            <Row gap="xs">
              <Text style={styles.name}>{name}</Text>
              {line.isFlour && <FlourIcon />}
            </Row>
            {isNarrow && liveFigure}
            {!isNarrow && secondaryName && (
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {secondaryName}
              </Text>
            )}
          </Stack>
          <Row gap="none" style={styles.controls}>
            {!isNarrow && (
              <Row justify="flex-end" style={styles.percent}>
                {liveFigure}
              </Row>
            )}
            <NumberField
              {...input}
              compact
              label={t(isPercent ? 'recipes.percent.percentOf' : 'recipes.editor.weightOf', {
                name,
              })}
              // A longer label would leave no room for the digits; the unit chips show it.
              unit={unitLabel.length <= 2 ? unitLabel : undefined}
              autoFocus={autoFocus}
              onFocus={onFocus}
              onNext={onNext}
            />
            <IconButton
              variant="plain"
              icon={EllipsisVertical}
              label={t('recipes.editor.optionsOf', { name })}
              onPress={onPressOptions}
            />
          </Row>
        </Row>
      </Field>
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 6 },
  names: { flexGrow: 1, flexBasis: 64 },
  name: { flexShrink: 1 },
  // The options button's touch target overlaps the card's padding.
  controls: { marginLeft: 'auto', marginRight: -spacing.md },
  percent: { minWidth: 52, paddingRight: spacing.sm },
});
