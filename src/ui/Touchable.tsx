import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { CONTROL_SHADOW_OFFSET, durationsMs } from '@/theme';

import { useTheme } from './ThemeProvider';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  /** Draws the control shadow and moves into it. A flat control only fades, which suits list rows. */
  raised?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The only component that implements press feedback. */
export function Touchable({
  raised,
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  const restingStyle = [isDimmed && { opacity: DISABLED_OPACITY }, style];

  // `onPress` may have optional parameters, so the press event is not passed on.
  function handlePress(): void {
    onPress?.();
  }

  if (raised)
    return <RaisedTouchable {...pressableProps} onPress={handlePress} style={restingStyle} />;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [restingStyle, pressed && { opacity: PRESSED_OPACITY }]}
    />
  );
}

function RaisedTouchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  const { colors, shadows } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  const offset = isPressed && !isMotionReduced ? CONTROL_SHADOW_OFFSET : 0;
  const pressedShadow = `0px 0px 0px ${colors.outline}`;

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        shadows.control !== undefined && { boxShadow: offset ? pressedShadow : shadows.control },
        isPressed && isMotionReduced && { opacity: PRESSED_OPACITY },
        {
          transform: [{ translateX: offset }, { translateY: offset }],
          transitionProperty: ['transform', 'boxShadow', 'opacity'],
          transitionDuration: isPressed ? durationsMs.pressIn : durationsMs.pressOut,
        },
      ]}
    />
  );
}
