import { shapeOfPattern } from '@lailo/network';
import { boundsOf, distanceMetres, minBy } from '@lailo/transit';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBundled } from '../../hooks/useBundled.ts';
import { useDevice } from '../../hooks/useDevice.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Plate, Stack, VehicleMarker } from '../../kit/index.ts';
import { themed, usePalette } from '../../theme/index.ts';
import { CallRow } from './CallRow.tsx';
import type { DiagramViewProps } from './useRouteDiagram.ts';

export function RouteMap({ diagram, onCallPress }: DiagramViewProps): ReactElement {
  const styles = useStyles();
  const { t, say } = useWords();
  const { map } = useDevice();
  const { sign } = usePalette();
  const { pattern, colour } = diagram;
  const shape = useBundled(shapeOfPattern, [pattern.id]);
  const [order, setOrder] = useState(diagram.openingCall.order);

  const stops = useMemo(() => pattern.calls.map((call) => call.stop), [pattern]);
  const camera = useMemo(() => ({ bounds: boundsOf(stops) }), [stops]);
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
        colour: index + 1 === order ? sign : colour,
      })),
    [colour, order, say, sign, stops],
  );
  // A busy route's plates would bury each other, so only the bus nearest the stop wears its own.
  const nearest = minBy(diagram.vehicles, (bus) => distanceMetres(bus, stops[order - 1]!));
  const nearestOnTop = [...diagram.vehicles].sort(
    (a, b) => Number(a === nearest) - Number(b === nearest),
  );
  const markers = nearestOnTop.map(({ plate, lat, lon }) => ({
    id: plate,
    lat,
    lon,
    view: (
      <View testID="bus" style={plate === nearest?.plate && styles.plated}>
        <VehicleMarker />
        {plate === nearest?.plate && <Plate plate={plate} />}
      </View>
    ),
  }));

  return (
    <>
      <Stack grow>
        <map.View
          label={t('route.map')}
          camera={camera}
          lines={lines}
          dots={dots}
          markers={markers}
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
  // The padding balances the plate, so that the bus itself sits on the road.
  plated: { alignItems: 'center', paddingTop: 18 },
  chosenStop: { borderTopWidth: 1, borderColor: palette.rule },
}));
