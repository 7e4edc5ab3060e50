import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW = 620;

/** How far the rider has enlarged text, up to `most`. */
export function useTextScale(most: number): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), most);
}

/** Measured as text finds it: at 200%, a phone is half as wide. */
export function useNarrowerThan(points: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < points;
}

/** Whether a full-size drawing would push the words and the action out of sight. */
export function useShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW;
}

/** Whether text is so large that a row has no room for words at both ends. */
export function useLargeText(): boolean {
  return useNarrowerThan(280);
}
