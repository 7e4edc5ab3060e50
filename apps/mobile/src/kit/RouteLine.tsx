import BusFront from 'lucide-react-native/icons/bus-front';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { corner, themed, usePalette } from '../theme/index.ts';
import { Icon, type Glyph } from './Icon.tsx';

export const ROUTE_LINE_WIDTH = 28;

interface RouteLineProps {
  /** The colour of the line on each side of the dot; none where the line ends. */
  above: string | undefined;
  below: string | undefined;
  selected?: boolean;
}

/** One stop's piece of the route line. It stretches to the height of its row. */
export const RouteLine = memo(function RouteLine({
  above,
  below,
  selected = false,
}: RouteLineProps): ReactElement {
  const styles = useStyles();
  const { brand } = usePalette();
  return (
    <View aria-hidden style={styles.piece}>
      <View style={[styles.line, { backgroundColor: above }]} />
      <View
        style={[styles.dot, { borderColor: below ?? above ?? brand }, selected && styles.selected]}
      />
      <View style={[styles.line, { backgroundColor: below }]} />
    </View>
  );
});

/** The rider's stop on a map, as the route line draws it. */
export function SelectedDot({ colour }: { colour: string }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, styles.selected, { borderColor: colour }]} />;
}

/** A vehicle, on the route line or on a map. */
export function VehicleMarker({ glyph = BusFront }: { glyph?: Glyph }): ReactElement {
  return (
    <View style={useStyles().vehicle}>
      <Icon glyph={glyph} size={14} colour="card" />
    </View>
  );
}

const useStyles = themed((palette) => ({
  piece: { width: ROUTE_LINE_WIDTH, alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 4 },
  dot: {
    width: 15,
    height: 15,
    marginVertical: -1,
    borderRadius: corner.round,
    borderWidth: 3,
    backgroundColor: palette.card,
  },
  selected: { width: 19, height: 19, backgroundColor: palette.sign },
  vehicle: {
    width: ROUTE_LINE_WIDTH,
    height: ROUTE_LINE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.text,
  },
}));
