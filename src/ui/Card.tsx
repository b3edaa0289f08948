import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { OUTLINE_WIDTH, radii, spacing, type Fill, type Spacing } from '@/theme';

import { createStyles } from './createStyles';
import { memoizeStyle } from './memoizeStyle';
import { FillThemeProvider, useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

export const CARD_PADDING = 15;

interface CardProps {
  /** Makes this the screen's saturated card; its content takes legible colours. */
  fill?: Fill;
  /** A coloured band along the top edge, with the list card's shadow. */
  stripe?: 'accent' | 'info' | 'primary' | 'success' | 'fieldBorder';
  gap?: Spacing;
  padding?: Spacing;
  onPress?: () => void;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const getSpacingStyle = memoizeStyle((gap: Spacing, padding: Spacing | undefined): ViewStyle => ({
  gap: spacing[gap],
  padding: padding ? spacing[padding] : CARD_PADDING,
}));

export function Card({
  fill,
  stripe,
  gap = 'sm',
  padding,
  onPress,
  testID,
  style,
  children,
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const containerProps = {
    testID,
    style: [
      styles.card,
      getSpacingStyle(gap, padding),
      fill && [styles.filled, { backgroundColor: colors[fill] }],
      stripe && styles.striped,
      style,
    ],
  };
  const content = (
    <FillThemeProvider fill={fill}>
      {stripe && (
        <View style={styles.stripeMask}>
          <View style={[styles.stripe, { backgroundColor: colors[stripe] }]} />
        </View>
      )}
      {children}
    </FillThemeProvider>
  );

  if (!onPress) return <View {...containerProps}>{content}</View>;
  return (
    <Touchable {...containerProps} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
  filled: { borderRadius: radii.result, boxShadow: shadows.result },
  striped: { paddingTop: spacing.lg, paddingBottom: spacing.md, boxShadow: shadows.card },
  stripeMask: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 2 * radii.card,
    borderRadius: radii.card - OUTLINE_WIDTH,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  stripe: { height: spacing.sm },
}));
