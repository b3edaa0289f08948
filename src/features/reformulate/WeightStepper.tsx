import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NumberSheet } from '@/features/forms/NumberSheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateBakersPercent, calculateFlourWeight } from '@/lib/bakersPercent';
import { RECIPE_LIMITS, type RecipeLine } from '@/lib/recipe';
import { calculateStepWeight, stepWeight } from '@/lib/reformulation';
import { convertFromGrams, convertToGrams } from '@/lib/units';
import { spacing } from '@/theme';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import type { Adjustment } from './useReformulation';

interface WeightStepperProps {
  adjustment: Adjustment;
  originalLines: readonly RecipeLine[];
  onChange: (weightG: number) => void;
}

/** Large buttons step the weight; pressing the weight itself opens a field. */
export function WeightStepper({
  adjustment: { line, kind, weightG },
  originalLines,
  onChange,
}: WeightStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatWeight, formatWeightInput, inputUnit, unitLabels } = useFormatter();
  const { name } = useIngredientNames()(line);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stepG = calculateStepWeight(kind, originalLines);
  const flourG = calculateFlourWeight(originalLines);
  const weight = formatWeight(weightG, inputUnit);
  const isChanged = weightG !== line.weightG;

  const notes = [
    flourG > 0 && formatPercent(calculateBakersPercent(weightG, flourG)),
    t('reformulate.was', { value: formatWeight(line.weightG, inputUnit) }),
  ];

  function submitAmount(amount: number): void {
    setIsSheetOpen(false);
    const typedG = convertToGrams(amount, inputUnit);
    // The field shows a rounded amount, so unedited text must not change the weight.
    if (formatWeightInput(typedG) !== formatWeightInput(weightG)) onChange(typedG);
  }

  return (
    <Row testID="weight-stepper" style={styles.row}>
      <IconButton
        size="large"
        icon={Minus}
        label={t('reformulate.decrease', { name })}
        disabled={weightG === 0}
        onPress={() => onChange(stepWeight(weightG, line.weightG, stepG, 'down'))}
      />
      <Touchable
        aria-label={t('reformulate.typeWeight', { name, weight })}
        style={styles.value}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="bodyStrong" align="center">
          {name}
        </Text>
        <Text
          variant="numberLarge"
          align="center"
          tone={isChanged ? 'primary' : 'default'}
          maxFontSizeMultiplier={1.2}
        >
          {weight}
        </Text>
        <Text variant="caption" tone="secondary" align="center">
          {notes.filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      <IconButton
        size="large"
        icon={Plus}
        label={t('reformulate.increase', { name })}
        disabled={weightG === RECIPE_LIMITS.lineWeightG}
        onPress={() => onChange(stepWeight(weightG, line.weightG, stepG, 'up'))}
      />
      {isSheetOpen && (
        <NumberSheet
          title={name}
          label={t('print.weight')}
          unit={unitLabels[inputUnit]}
          initialText={formatWeightInput(weightG)}
          rules={{ min: 0, max: convertFromGrams(RECIPE_LIMITS.lineWeightG, inputUnit) }}
          onSubmit={submitAmount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  value: { flex: 1 },
});
