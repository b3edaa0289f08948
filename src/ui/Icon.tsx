import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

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
  const hasLabel = label !== undefined;
  return (
    <View
      accessible={hasLabel}
      aria-hidden={!hasLabel}
      aria-label={label}
      role={hasLabel ? 'img' : undefined}
    >
      <Glyph size={SIZES[size]} color={colors[TONE_COLORS[tone]]} strokeWidth={2.2} />
    </View>
  );
}
