import { shapeOfPattern } from '@lailo/network';
import { boundsOf } from '@lailo/transit';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useBundled } from '../../hooks/useBundled.ts';
import { useDevice } from '../../hooks/useDevice.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Plate, SelectedDot, Stack, useTextScale, VehicleMarker } from '../../kit/index.ts';
import { themed } from '../../theme/index.ts';
import { CallRow } from './CallRow.tsx';
import type { DiagramViewProps } from './useRouteDiagram.ts';

/** The stretch that a waiting rider watches. Anyone else sees the whole route. */
const STOPS_BEFORE = 8;
const STOPS_AFTER = 3;
const FEW_BUSES = 3;
const PLATE_HEIGHT = 18;

export function RouteMap({ diagram, onCallPress }: DiagramViewProps): ReactElement {
  const styles = useStyles();
  const { t, say } = useWords();
  const { map } = useDevice();
  const { pattern, colour } = diagram;
  const shape = useBundled(shapeOfPattern, [pattern.id]);
  const [order, setOrder] = useState(diagram.openingCall.order);

  const stops = useMemo(() => pattern.calls.map((call) => call.stop), [pattern]);
  const [framed] = useState(() =>
    diagram.riderCall
      ? stops.slice(Math.max(0, order - 1 - STOPS_BEFORE), order + STOPS_AFTER)
      : stops,
  );
  // A new width, as when a tablet is turned, frames the stops afresh.
  const { width } = useWindowDimensions();
  const camera = useMemo(() => ({ bounds: boundsOf(framed) }), [framed]);
  // Without a shape the stops are joined by a dashed line, which doesn't claim to be the road.
  const lines = useMemo(
    () =>
      shape === undefined ? [] : [{ id: 'route', colour, points: shape ?? stops, dashed: !shape }],
    [colour, shape, stops],
  );
  const dots = useMemo(
    () =>
      stops.map(({ lat, lon, name }, index) => ({
        id: String(index + 1),
        lat,
        lon,
        label: say(name),
        colour,
      })),
    [colour, say, stops],
  );
  // A busy route's plates would bury each other, so only the bus coming to the stop wears its own.
  const coming = diagram.rows
    .slice(0, order)
    .findLast((row) => row.approaching)
    ?.approaching.split(' ')[0];
  const isPlated = (plate: string): boolean =>
    plate === coming || diagram.vehicles.length <= FEW_BUSES;
  const comingOnTop = [...diagram.vehicles].sort(
    (a, b) => Number(a.plate === coming) - Number(b.plate === coming),
  );
  // The padding balances the plate, so that the bus itself sits on the road.
  const paddingTop = PLATE_HEIGHT * useTextScale();
  const markers = comingOnTop.map(({ plate, lat, lon }) => ({
    id: plate,
    lat,
    lon,
    view: (
      <View testID="bus" style={isPlated(plate) && [styles.plated, { paddingTop }]}>
        <VehicleMarker />
        {isPlated(plate) && <Plate plate={plate} />}
      </View>
    ),
  }));

  return (
    <>
      <Stack grow>
        <map.View
          key={width}
          label={t('route.map')}
          camera={camera}
          lines={lines}
          dots={dots}
          markers={[{ ...stops[order - 1]!, view: <SelectedDot colour={colour} /> }, ...markers]}
          onDotPress={(id) => setOrder(Number(id))}
        />
      </Stack>
      <View style={styles.chosenStop}>
        <CallRow
          {...diagram.rows[order - 1]!}
          approaching=""
          selected
          tagsLastBus
          onPress={onCallPress}
        />
      </View>
    </>
  );
}

const useStyles = themed((palette) => ({
  plated: { alignItems: 'center' },
  chosenStop: { borderTopWidth: 1, borderColor: palette.rule },
}));
