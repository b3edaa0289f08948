import type { ViewStyle } from 'react-native';

import { OUTLINE_WIDTH, type Colors } from '@/theme';

/** Outlines the top edge and corners of a full-width panel. Its side borders lie off screen. */
export function getBottomPanelStyle(colors: Colors, cornerRadius: number): ViewStyle {
  return {
    marginHorizontal: -OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: cornerRadius,
    borderTopRightRadius: cornerRadius,
  };
}
