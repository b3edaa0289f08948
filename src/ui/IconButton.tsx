import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, radii } from '@/theme';

import { createStyles } from './createStyles';
import { Icon, type IconComponent } from './Icon';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

const TONES = {
  raised: 'onSurface',
  muted: 'onSurface',
  plain: 'secondary',
} satisfies Record<string, Tone>;

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  /** `large` matches the height of a Button. */
  size?: 'regular' | 'large';
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  size = 'regular',
  disabled,
  testID,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      raised={variant === 'raised'}
      aria-label={label}
      disabled={disabled}
      testID={testID}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant]]}
    >
      <Icon icon={icon} tone={TONES[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  large: { width: 54, height: 54 },
  raised: {
    backgroundColor: colors.surface,
    borderRadius: radii.button,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
  muted: { backgroundColor: colors.surfaceMuted, borderRadius: radii.pill },
  plain: {},
}));
