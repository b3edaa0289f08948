import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { createStyles } from './createStyles';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { tone: 'onFill', isRaised: true },
  danger: { tone: 'onDanger', isRaised: true },
  accent: { tone: 'onFill', isRaised: false },
  secondary: { tone: 'onSurface', isRaised: false },
  ink: { tone: 'onInverse', isRaised: false },
  dashed: { tone: 'default', isRaised: false },
  ghost: { tone: 'primary', isRaised: false },
} satisfies Record<string, { tone: Tone; isRaised: boolean }>;

// A disabled label stays legible, because it often says when the action becomes available.
const DISABLED = { tone: 'secondary', isRaised: false } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Takes the remaining width of a row. */
  flex?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

/** A labelled action that another component renders as a button. */
export type ButtonAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'loading'>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  flex,
  accessibilityLabel = label,
  testID,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { tone, isRaised } = disabled ? DISABLED : VARIANTS[variant];
  const isFilled = variant !== 'ghost' && variant !== 'dashed';

  return (
    <Touchable
      raised={isRaised}
      disabled={disabled || loading}
      aria-busy={loading}
      aria-label={accessibilityLabel}
      testID={testID}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        disabled && isFilled && styles.disabled,
        flex && styles.flex,
      ]}
    >
      {loading && <ActivityIndicator color={colors[TONE_COLORS[tone]]} />}
      {!loading && icon && <Icon icon={icon} tone={tone} />}
      <Text
        variant={size === 'small' ? 'chip' : 'button'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    opacity: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
  flex: { flex: 1 },
  label: { flexShrink: 1 },
  regular: { minHeight: 54, borderRadius: radii.button },
  small: { minHeight: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  accent: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface },
  ink: { backgroundColor: colors.inverse, borderColor: colors.inverse },
  dashed: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.fieldBorder },
  disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.divider },
  ghost: { minHeight: MIN_TOUCH_SIZE, borderWidth: 0 },
}));
