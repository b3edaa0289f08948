import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OUTLINE_WIDTH, radii } from '@/theme';

import { createStyles } from './createStyles';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 12,
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.text,
  },
  bar: { height: '100%', backgroundColor: colors.text },
}));
