import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { corner, gap, themed } from '../theme/index.ts';

/** Holds a map that stays put above a screen's scrolling body. */
export function MapFrame({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().frame}>{children}</View>;
}

const useStyles = themed((palette) => ({
  frame: {
    height: '28%',
    marginHorizontal: gap.lg,
    marginBottom: gap.md,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.well,
    overflow: 'hidden',
  },
}));
