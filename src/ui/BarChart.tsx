import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/theme';

import { createStyles } from './createStyles';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

export interface Bar {
  label: string;
  value: number;
  /** The formatted value. */
  valueLabel: string;
  fill?: 'accent' | 'info' | 'primary' | 'success';
}

interface BarChartProps {
  bars: readonly Bar[];
}

export function BarChart({ bars }: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  return (
    <Stack>
      {bars.map(({ label, value, valueLabel, fill = 'primary' }, index) => {
        const percent = maxValue > 0 ? (100 * value) / maxValue : 0;
        return (
          <Stack key={index} gap="xs" accessible>
            <Row>
              <Text flex variant="note">
                {label}
              </Text>
              <Text variant="number">{valueLabel}</Text>
            </Row>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[fill] }]} />
            </View>
          </Stack>
        );
      })}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { overflow: 'hidden', backgroundColor: colors.surfaceMuted, borderRadius: radii.pill },
  bar: { height: 10, borderRadius: radii.pill },
}));
