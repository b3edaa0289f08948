import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/theme';

import { createStyles } from './createStyles';
import { Row } from './Row';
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
      {/* In one Text, a long unit would wrap between two of its syllables. */}
      <Row wrap gap="none" align="baseline" justify="center" style={styles.figure}>
        <Text variant="numberLarge" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
          {value}
        </Text>
        {unit ? (
          <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>{` ${unit}`}</Text>
        ) : null}
      </Row>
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
    justifyContent: 'space-between',
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.button,
  },
  figure: { marginBottom: -spacing.xs },
  value: { flexShrink: 1, lineHeight: getMyanmarLineHeight('numberLarge') },
}));
