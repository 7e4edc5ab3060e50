import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '../theme/index.ts';
import { TypesetterContext } from './typesetter.ts';

const SHORT_WINDOW = 620;
const SMALLEST_PHONE = 320;
const NARROW_WINDOW = 280;

const Measures = createContext({ scale: 1, width: Infinity, height: Infinity });

/** Measures the window as text finds it: at 200%, a phone is half as wide and half as tall. */
export function TextWindow({ children }: { children: ReactNode }): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const chosen = useContext(TypesetterContext).fontScale ?? fontScale;
  const scale = Math.min(Math.max(chosen, 1), MAX_TEXT_SCALE);
  const measures = useMemo(
    () => ({ scale, width: width / scale, height: height / scale }),
    [height, scale, width],
  );
  return <Measures value={measures}>{children}</Measures>;
}

/** How far the rider has enlarged text. */
export function useTextScale(): number {
  return useContext(Measures).scale;
}

export function useNarrowerThan(points: number): boolean {
  return useContext(Measures).width < points;
}

/** Whether a full-size drawing would push the words and the action out of sight. */
export function useShortWindow(): boolean {
  return useContext(Measures).height < SHORT_WINDOW;
}

/** Whether text has less room than the smallest phone gives it at 100%. */
export function useCramped(): boolean {
  return useNarrowerThan(SMALLEST_PHONE);
}

/** Whether text is so large that a row has no room for words at both ends. */
export function useLargeText(): boolean {
  return useNarrowerThan(NARROW_WINDOW);
}
