import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 350;

/** False when a mascot beside a card's text would leave the text too narrow. */
export function useHasMascotSpace(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WINDOW_WIDTH;
}
