import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, OUTLINE_WIDTH, spacing } from '@/theme';

import { createStyles } from './createStyles';

/** The bar that holds the main action of a Screen or Sheet. It includes the bottom safe area. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.surface,
    borderTopWidth: OUTLINE_WIDTH,
    borderTopColor: colors.outline,
  },
}));
