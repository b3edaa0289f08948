import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './ThemeProvider';
import { TONE_COLORS, type Tone } from './tones';

const SIZES = { small: 15, medium: 20, large: 26 };

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: keyof typeof SIZES;
  tone?: Tone;
  /** Without a label the icon is decorative, and screen readers skip it. */
  label?: string;
}

export function Icon({
  icon: Glyph,
  size = 'medium',
  tone = 'default',
  label,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const glyph = (
    <Glyph
      aria-hidden
      size={SIZES[size]}
      color={colors[TONE_COLORS[tone]]}
      strokeWidth={2.2}
      style={styles.glyph}
    />
  );
  if (label === undefined) return glyph;
  return (
    <View accessible aria-label={label} role="img">
      {glyph}
    </View>
  );
}

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
