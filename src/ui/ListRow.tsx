import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';
import { startsWithDigit } from './typography';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'accessibilityLabel' | 'disabled' | 'testID'
> {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  value?: string;
  valueTone?: Tone;
  trailing?: ReactNode;
  tone?: 'default' | 'danger';
  onPress?: () => void;
  /** By default a pressable row without `trailing` has one. */
  chevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  valueTone = 'info',
  trailing,
  tone = 'default',
  onPress,
  chevron = onPress !== undefined && trailing === undefined,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone} />}
      {leading}
      <View style={styles.titles}>
        <Text variant="bodyStrong" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant={startsWithDigit(value) ? 'number' : 'chip'}
          tone={valueTone}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
      {chevron && <Icon icon={ChevronRight} />}
    </>
  );

  if (!onPress) {
    return (
      <View testID={touchableProps.testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...touchableProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  value: { maxWidth: '45%' },
});
