import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/ui/ThemeProvider';

/** Each Screen draws its own header. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : 'default',
    contentStyle: { backgroundColor: colors.background },
  };
}
