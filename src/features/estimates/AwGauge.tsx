import chroma from 'chroma-js/light';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import {
  AMBER_MAX_AW,
  AMBER_MIN_AW,
  MAX_AW,
  MIN_AW,
  type AvailableWaterActivity,
} from '@/lib/waterActivity';
import { OUTLINE_WIDTH, radii } from '@/theme';
import { createStyles } from '@/ui/createStyles';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeProvider';

import { useEstimateTexts } from './useEstimateTexts';

// Each boundary lies halfway between two displayed values, so the marker is always inside a band.
const AMBER_START_AW = AMBER_MIN_AW - 0.005;
const AMBER_END_AW = AMBER_MAX_AW + 0.005;
const SEGMENTS = [
  { band: 'green', color: 'success', span: AMBER_START_AW - MIN_AW },
  { band: 'amber', color: 'accent', span: AMBER_END_AW - AMBER_START_AW },
  { band: 'red', color: 'danger', span: MAX_AW - AMBER_END_AW },
] as const;

const INACTIVE_FADE = 0.45;
const MARKER_WIDTH = 14;
const MARKER_HEIGHT = 28;
const TICK_WIDTH = 56;

function getPosition(aw: number): `${number}%` {
  return `${((aw - MIN_AW) / (MAX_AW - MIN_AW)) * 100}%`;
}

export function AwGauge({ waterActivity }: { waterActivity: AvailableWaterActivity }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatFixed } = useFormatter();
  const { describeBand, formatAw } = useEstimateTexts();
  const styles = useStyles();
  const { aw, band } = waterActivity;

  function renderTick(tickAw: number): ReactNode {
    return (
      <Text variant="numberSmall" tone="secondary" maxFontSizeMultiplier={1.2}>
        {formatFixed(tickAw, 2)}
      </Text>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('estimates.aw.gauge', { aw: formatAw(aw), band: describeBand(waterActivity) })}
    >
      <View style={styles.scale}>
        <View style={styles.track}>
          {SEGMENTS.map((segment) => {
            const fade = segment.band === band ? 0 : INACTIVE_FADE;
            const backgroundColor = chroma.mix(
              colors[segment.color],
              colors.surface,
              fade,
              'oklab',
            );
            return (
              <View
                key={segment.band}
                style={{ flex: segment.span * 100, backgroundColor: backgroundColor.hex() }}
              />
            );
          })}
        </View>
        <View style={[styles.marker, { left: getPosition(aw) }]} />
      </View>
      <View>
        {renderTick(MIN_AW)}
        <View style={[styles.tick, { left: getPosition(AMBER_START_AW) }]}>
          {renderTick(AMBER_MIN_AW)}
        </View>
        <View style={[styles.tick, { left: getPosition(AMBER_END_AW) }]}>
          {renderTick(AMBER_MAX_AW)}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scale: { height: MARKER_HEIGHT, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    gap: OUTLINE_WIDTH,
    height: 17,
    overflow: 'hidden',
    backgroundColor: colors.outline,
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    marginLeft: -MARKER_WIDTH / 2,
    backgroundColor: colors.onDanger,
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.onFill,
  },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    alignItems: 'center',
  },
}));
