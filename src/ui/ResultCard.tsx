import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER, spacing, typeScale, type Fill } from '@/theme';

import { Card, CARD_PADDING } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { hasMyanmarScript } from './typography';

/** An upper bound on a digit's width, as a multiple of the font size. */
const DIGIT_WIDTH_RATIO = 0.66;
const UNIT_WIDTH = 52;

interface ResultCardProps {
  label: string;
  /** The formatted answer. */
  value: string;
  unit?: string;
  fill?: Fill;
  icon?: IconComponent;
  /** Sits at the end of the value's line, or below it when the value is long. */
  aside?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

/** The saturated card that holds a screen's main answer. */
export function ResultCard({
  label,
  value,
  unit,
  fill = 'accent',
  icon,
  aside,
  children,
  testID,
}: ResultCardProps): ReactNode {
  const { width: windowWidth } = useWindowDimensions();
  const [rowWidth, setRowWidth] = useState(windowWidth - 2 * (GUTTER + CARD_PADDING));
  const { size, myanmarSize, lineHeight } = typeScale.numberHero;
  const isMyanmar = hasMyanmarScript(value);
  const fittingSize = (rowWidth - (unit ? UNIT_WIDTH : 0)) / (value.length * DIGIT_WIDTH_RATIO);
  const fontSize = Math.max(
    typeScale.number.size,
    Math.min(isMyanmar ? myanmarSize : size, fittingSize),
  );

  return (
    <Card fill={fill} gap="xs" testID={testID}>
      <Row>
        {icon && <Icon icon={icon} />}
        <Text flex variant="label">
          {label}
        </Text>
      </Row>
      <Row
        wrap
        align="flex-end"
        justify="space-between"
        gap="xs"
        onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
      >
        <Row align="baseline" aria-live="polite" style={styles.answer}>
          <Text
            variant="numberHero"
            allowFontScaling={false}
            style={[styles.answer, { fontSize }, isMyanmar ? styles.myanmarValue : { lineHeight }]}
          >
            {value}
          </Text>
          {unit ? <Text variant="bodyStrong">{unit}</Text> : null}
        </Row>
        {aside ? (
          <View style={styles.aside}>
            {typeof aside === 'string' ? <Text>{aside}</Text> : aside}
          </View>
        ) : null}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { flexShrink: 1 },
  // Digits do not stack, so the tall Myanmar line box may overlap its neighbours.
  myanmarValue: { marginTop: -spacing.md, marginBottom: -spacing.xs },
  aside: { flexShrink: 1, paddingBottom: spacing.sm },
});
