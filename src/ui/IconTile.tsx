import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OUTLINE_WIDTH, radii } from '@/theme';

import { createStyles } from './createStyles';
import { Icon, type IconComponent } from './Icon';
import { useTheme } from './ThemeProvider';

interface IconTileProps {
  icon: IconComponent;
  fill?: 'accent' | 'info' | 'primary';
}

export function IconTile({ icon, fill = 'accent' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} size="large" tone="onFill" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
}));
