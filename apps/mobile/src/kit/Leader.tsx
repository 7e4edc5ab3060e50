import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { gap, usePalette } from '../theme/index.ts';
import { Inline } from './Stack.tsx';

/** The dashed line that leads the eye from a name to its value. */
export function Leader(): ReactElement {
  // iOS can't dash one side of a border.
  return (
    <View aria-hidden style={styles.leader}>
      <Svg width="100%" height={2} style={StyleSheet.absoluteFill}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={usePalette().rule} strokeDasharray="3 3" />
      </Svg>
    </View>
  );
}

interface LeaderLineProps {
  /** What the leader starts from. */
  children: ReactNode;
  value: ReactNode;
}

/** A value at the end of a leader, on a line of its own where the two don't fit. */
export function LeaderLine({ children, value }: LeaderLineProps): ReactElement {
  return (
    <Inline wrap>
      {children}
      <Inline style={styles.end}>
        <Leader />
        {value}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  leader: { flex: 1, minWidth: gap.sm, height: 2 },
  end: { flexGrow: 1, flexShrink: 1 },
});
