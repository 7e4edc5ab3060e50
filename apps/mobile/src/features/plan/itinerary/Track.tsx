import { isRide, type Leg } from '@lailo/transit/plan';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Inline, ROUTE_LINE_WIDTH, Stack } from '../../../kit/index.ts';
import { usePalette } from '../../../theme/index.ts';
import { colourOfLeg } from './colours.ts';

/** A leg's details beside its piece of the line: solid for a ride, dotted for a walk. */
export function Track({ leg, children }: { leg: Leg; children: ReactNode }): ReactElement {
  const colour = colourOfLeg(leg, usePalette());
  return (
    <Inline>
      <View aria-hidden style={styles.track}>
        {isRide(leg) ? (
          <View style={[styles.solid, { backgroundColor: colour }]} />
        ) : (
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Line
              x1="50%"
              x2="50%"
              y1={3}
              y2="100%"
              stroke={colour}
              strokeWidth={3}
              strokeLinecap="round"
              strokeDasharray="0.1 7"
            />
          </Svg>
        )}
      </View>
      <Stack grow>{children}</Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  track: { width: ROUTE_LINE_WIDTH, alignSelf: 'stretch', alignItems: 'center' },
  solid: { flex: 1, width: 4 },
});
