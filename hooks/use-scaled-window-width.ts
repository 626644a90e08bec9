import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_SCALED_WIDTH = 240;

/** The window's width in dp, divided by the font scale: 390 dp at 200% holds as much text as 195 dp. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True when text is so large for the window that a label needs a whole row. */
export function useHasLargeText(): boolean {
  return useScaledWindowWidth() < MIN_REGULAR_SCALED_WIDTH;
}
