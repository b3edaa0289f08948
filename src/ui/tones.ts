import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Colors } from '@/theme';

/** The colour token of each text and icon tone. */
export const TONE_COLORS = {
  default: 'text',
  secondary: 'textSecondary',
  primary: 'primaryText',
  info: 'infoText',
  success: 'successText',
  warning: 'warningText',
  danger: 'dangerText',
  onSurface: 'onSurface',
  onFill: 'onFill',
  onDanger: 'onDanger',
  onInverse: 'onInverse',
  tabActive: 'accent',
  tabIdle: 'tabIdle',
} as const satisfies Record<string, keyof Colors>;

export type Tone = keyof typeof TONE_COLORS;

export type StatusTone = 'info' | 'success' | 'warning' | 'danger';

/** A distinct icon per status, so that colour never carries the meaning alone. */
export const STATUS_ICONS = {
  info: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: TriangleAlert,
};
