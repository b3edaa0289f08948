import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OUTLINE_WIDTH, radii, spacing } from '@/theme';
import { createStyles } from '@/ui/createStyles';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import type { WeighingItem } from './useWeighingItems';

interface WeighingLineProps {
  item: WeighingItem;
  isChecked: boolean;
  onPress: () => void;
}

export function WeighingLine({ item, isChecked, onPress }: WeighingLineProps): ReactNode {
  const styles = useStyles();
  const { name, note, weight } = item;

  return (
    <Touchable
      testID="weighing-line"
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${name}, ${weight.value} ${weight.unit}`}
      onPress={onPress}
      style={styles.line}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon icon={Check} tone="onFill" />}
      </View>
      <Row flex wrap gap="xs" justify="flex-end">
        <Stack gap="none" style={styles.names}>
          <Text variant="subheading" tone={isChecked ? 'secondary' : 'default'}>
            {name}
          </Text>
          {note && (
            <Text variant="caption" tone="secondary">
              {note}
            </Text>
          )}
        </Stack>
        <Row gap="xs" align="baseline">
          <Text
            variant="numberXLarge"
            tone={isChecked ? 'secondary' : 'primary'}
            maxFontSizeMultiplier={1.2}
          >
            {weight.value}
          </Text>
          <Text variant="chip" tone="secondary">
            {weight.unit}
          </Text>
        </Row>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingVertical: spacing.sm,
  },
  box: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.fieldBorder,
  },
  checkedBox: { backgroundColor: colors.info, borderColor: colors.outline },
  names: { flexGrow: 1, flexBasis: 90 },
}));
