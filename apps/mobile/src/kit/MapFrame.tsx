import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { corner, gap, themed } from '../theme/index.ts';
import { useLargeText } from './TextWindow.tsx';

/** Holds a map in a screen's head. */
export function MapFrame({ children }: { children: ReactNode }): ReactElement {
  // With large text it scrolls, and has no screen to take a share of.
  const height = useLargeText() ? 180 : '28%';
  return <View style={[useStyles().frame, { height }]}>{children}</View>;
}

const useStyles = themed((palette) => ({
  frame: {
    marginHorizontal: gap.lg,
    marginBottom: gap.md,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.well,
    overflow: 'hidden',
  },
}));
