import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radii } from '@/theme';

import { useTheme } from './ThemeProvider';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** A placeholder block for content that is loading. */
export function Skeleton({ width = '100%', height = 16 }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radii.field, backgroundColor: colors.surfaceMuted },
        !isMotionReduced && PULSE,
      ]}
    />
  );
}
