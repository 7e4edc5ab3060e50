import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ROUTE_LINE_WIDTH, VehicleMarker } from '../../kit/index.ts';
import { corner, themed } from '../../theme/index.ts';

const STOPS_DRAWN = 6;

/** The last stops before the rider's, with the bus among them once its place is known. */
export function ApproachLine({ stops }: { stops: number | null }): ReactElement {
  const styles = useStyles();
  const busAt = stops === null ? -1 : STOPS_DRAWN - Math.min(Math.max(stops, 0), STOPS_DRAWN);
  return (
    <View aria-hidden style={styles.line}>
      {Array.from({ length: STOPS_DRAWN + 1 }, (_, index) => [
        index > 0 && <View key="leg" style={[styles.leg, index <= busAt && styles.driven]} />,
        index === busAt ? (
          <VehicleMarker key="bus" />
        ) : (
          <View
            key="stop"
            style={[
              styles.dot,
              index < busAt && styles.passed,
              index === STOPS_DRAWN && styles.goal,
            ]}
          />
        ),
      ])}
    </View>
  );
}

const useStyles = themed((palette) => ({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', height: ROUTE_LINE_WIDTH },
  leg: { flex: 1, height: 4, backgroundColor: palette.rule },
  driven: { backgroundColor: palette.brand },
  dot: {
    width: 10,
    height: 10,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.muted,
  },
  passed: { borderColor: palette.brand },
  goal: { width: 15, height: 15, borderColor: palette.sign, backgroundColor: palette.sign },
}));
