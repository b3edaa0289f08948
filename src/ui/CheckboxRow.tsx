import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OUTLINE_WIDTH } from '@/theme';

import { createStyles } from './createStyles';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { ToggleRowProps } from './SwitchRow';

export function CheckboxRow({
  value,
  onChange,
  ...rowProps
}: ToggleRowProps & { trailing?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
      leading={
        <View style={[styles.box, value && styles.checkedBox]}>
          {value && <Icon icon={Check} tone="onFill" />}
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderRadius: 9,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.fieldBorder,
  },
  checkedBox: { backgroundColor: colors.accent, borderColor: colors.outline },
}));
