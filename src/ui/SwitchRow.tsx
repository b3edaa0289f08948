import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OUTLINE_WIDTH, radii } from '@/theme';

import { createStyles } from './createStyles';
import { ListRow, type ListRowProps } from './ListRow';

export interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled' | 'testID'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 52,
    padding: 3,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.fieldBorder,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    backgroundColor: colors.accent,
    borderColor: colors.outline,
  },
  thumb: { width: 20, height: 20, backgroundColor: colors.fieldBorder, borderRadius: radii.pill },
  checkedThumb: { backgroundColor: colors.onFill },
}));
