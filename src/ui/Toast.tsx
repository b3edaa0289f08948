import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, GUTTER, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { FAB_CLEARANCE } from './Fab';
import { Icon } from './Icon';
import { Row } from './Row';
import { TAB_BAR_MIN_HEIGHT } from './TabBar';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { STATUS_ICONS } from './tones';
import { Touchable } from './Touchable';
import { useKeyboardHeight } from './useKeyboardHeight';
import type { ToastOptions } from './useToast';

/** Keeps the toast above a Footer or the TabBar. */
const BOTTOM_BAR_CLEARANCE = 98;

const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: durationsMs.fade,
};

interface ToastProps extends ToastOptions {
  isAboveFab: boolean;
  onDismiss: () => void;
}

export function Toast({
  message,
  tone = 'success',
  action,
  isAboveFab,
  onDismiss,
}: ToastProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const clearance = isAboveFab ? TAB_BAR_MIN_HEIGHT + FAB_CLEARANCE : BOTTOM_BAR_CLEARANCE;
  const isDanger = tone === 'danger';
  const textTone = isDanger ? 'onDanger' : 'onInverse';

  return (
    <Animated.View
      testID="toast"
      // Only the action takes presses; the others reach the controls that the toast covers.
      pointerEvents="box-none"
      style={[
        styles.toast,
        FADE_IN,
        {
          bottom: Math.max(insets.bottom + clearance, keyboardHeight + BOTTOM_BAR_CLEARANCE),
          backgroundColor: isDanger ? colors.danger : colors.inverse,
        },
      ]}
    >
      <Row flex gap="md" style={styles.message}>
        <Icon icon={STATUS_ICONS[tone]} tone={textTone} />
        <Text flex variant="chip" tone={textTone}>
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <Text variant="button" tone={textTone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
  message: { paddingVertical: spacing.xs, pointerEvents: 'none' },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
