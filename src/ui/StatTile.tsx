import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/theme';

import { createStyles } from './createStyles';
import { Text } from './Text';
import { getMyanmarLineHeight } from './typography';

const MAX_FONT_SCALE = 1.2;

interface StatTileProps {
  label: string;
  value: string;
  unit?: string;
  testID?: string;
}

/** A secondary figure. Tiles share the width of their Row. */
export function StatTile({ label, value, unit, testID }: StatTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible testID={testID} style={styles.tile}>
      <Text
        variant="numberLarge"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.value}
      >
        {value}
        {unit ? (
          <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>{` ${unit}`}</Text>
        ) : null}
      </Text>
      <Text
        variant="caption"
        tone="secondary"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.button,
  },
  value: { lineHeight: getMyanmarLineHeight('numberLarge'), marginBottom: -spacing.xs },
}));
