import type { AwBand } from '@/lib/waterActivity';
import type { StatusTone } from '@/ui/tones';

export const BAND_TONES: Record<AwBand, StatusTone> = {
  green: 'success',
  amber: 'warning',
  red: 'danger',
};
