import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs, radii } from '@/theme';

import { getBottomPanelStyle } from './bottomPanelStyle';
import { createStyles } from './createStyles';

const SPRING = { damping: 40, stiffness: 420, mass: 1, overshootClamping: true };
/** A shorter movement stays a press on one of the header's buttons. */
const DRAG_START_DISTANCE = 8;
const DRAG_CLOSE_DISTANCE = 120;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.2;

interface SheetSurfaceProps {
  isOpen: boolean;
  /** Takes all of the parent's height instead of fitting `children`. */
  isFull: boolean;
  /** The part that can be dragged down. */
  header: ReactNode;
  onEntered: () => void;
  /** The surface returns to its position if it is still open when this has resolved. */
  onDragClose: () => Promise<void>;
  children: ReactNode;
}

/** The part of a sheet that slides in from the bottom edge. */
export function SheetSurface({
  isOpen,
  isFull,
  header,
  onEntered,
  onDragClose,
  children,
}: SheetSurfaceProps): ReactNode {
  const styles = useStyles();
  const hiddenPercent = useSharedValue(100);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    hiddenPercent.set(
      isOpen
        ? withSpring(0, SPRING, () => scheduleOnRN(onEntered))
        : withTiming(100, { duration: durationsMs.fade }),
    );
  }, [isOpen, hiddenPercent, onEntered]);

  async function closeByDrag(): Promise<void> {
    await onDragClose();
    dragDistance.set(withDelay(durationsMs.fade, withSpring(0, SPRING)));
  }

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isFarEnough = translationY + velocityY * FLICK_SECONDS > DRAG_CLOSE_DISTANCE;
      if (isCompleted && isFarEnough) scheduleOnRN(closeByDrag);
      else dragDistance.set(withSpring(0, SPRING));
    });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${hiddenPercent.get()}%` }, { translateY: dragDistance.get() }],
  }));

  return (
    <Animated.View style={[styles.surface, isFull && styles.full, positionStyle]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>{header}</View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: {
    ...getBottomPanelStyle(colors, radii.sheet),
    flexShrink: 1,
    backgroundColor: colors.background,
  },
  full: { flex: 1 },
}));
