import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { createStyles } from './createStyles';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import type { StatusTone, Tone } from './tones';

export type BadgeTone = StatusTone | 'neutral' | 'outlined' | 'primary';

const TEXT_TONES: Record<BadgeTone, Tone> = {
  neutral: 'secondary',
  outlined: 'onSurface',
  primary: 'onFill',
  info: 'info',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
};

interface BadgeProps {
  label: string;
  /** `outlined` is for badges on a saturated card; `primary` marks something new. */
  tone?: BadgeTone;
  icon?: IconComponent;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', icon, testID }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    // The row keeps the badge at its own width inside a Stack.
    <View style={styles.row}>
      <View testID={testID} style={[styles.badge, styles[tone]]}>
        {icon && <Icon icon={icon} size="small" tone={TEXT_TONES[tone]} />}
        <Text variant="captionStrong" tone={TEXT_TONES[tone]} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: 25,
    paddingHorizontal: 10,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
  neutral: { backgroundColor: colors.surfaceMuted },
  outlined: {
    minHeight: 28,
    backgroundColor: colors.surface,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
  primary: { backgroundColor: colors.primary },
  info: { backgroundColor: colors.infoSurface },
  success: { backgroundColor: colors.successSurface },
  warning: { backgroundColor: colors.warningSurface },
  danger: { backgroundColor: colors.dangerSurface },
}));
