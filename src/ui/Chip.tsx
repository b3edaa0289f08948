import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, spacing } from '@/theme';

import { createStyles } from './createStyles';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A Burmese word cannot wrap, so a larger label would overflow its share of the row. */
const SEGMENT_MAX_FONT_SCALE = 1.2;
const CELL_MIN_WIDTHS = { 2: '45%', 3: '25%' } as const;

export interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconComponent;
  /** `ink` is for chips on an accent background. */
  variant?: 'accent' | 'ink';
  role?: 'button' | 'radio' | 'checkbox';
  /** Shares a row's width with its siblings. */
  flex?: boolean;
  /** Grows to fill its row of a wrapping group that has at most this many chips per row. */
  columnCount?: 2 | 3;
  onLayout?: TouchableProps['onLayout'];
  testID?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  variant = 'accent',
  role = 'button',
  flex,
  columnCount,
  onLayout,
  testID,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const selectedTone = variant === 'ink' ? 'onInverse' : 'onFill';
  const tone = selected ? selectedTone : 'secondary';

  return (
    <Touchable
      role={role}
      aria-label={label}
      {...(role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected })}
      onLayout={onLayout}
      testID={testID}
      onPress={onPress}
      style={[
        styles.chip,
        (selected || variant === 'ink') && styles.outlined,
        selected && styles[variant],
        flex && styles.flex,
        columnCount && [styles.cell, { minWidth: CELL_MIN_WIDTHS[columnCount] }],
        columnCount && selected && styles.selectedCell,
      ]}
    >
      {icon && <Icon icon={icon} size="small" tone={tone} />}
      <Text
        variant="chip"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={flex ? SEGMENT_MAX_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 15,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  outlined: { paddingHorizontal: 14, borderWidth: OUTLINE_WIDTH, borderColor: colors.outline },
  accent: { backgroundColor: colors.accent },
  ink: { backgroundColor: colors.inverse },
  flex: { flex: 1, paddingHorizontal: spacing.xs },
  cell: { flexGrow: 1, paddingHorizontal: spacing.sm },
  // Offsets the thicker border, so that a selection does not change where the rows wrap.
  selectedCell: { paddingHorizontal: spacing.sm - 1 },
  label: { flexShrink: 1 },
}));
