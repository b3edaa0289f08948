import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns 0 while the keyboard is closed. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
