import { allCities } from '@lailo/network';
import type { LatLon } from '@lailo/transit';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useBundled } from '../../hooks/useBundled.ts';
import { useDevice } from '../../hooks/useDevice.ts';
import { useWords } from '../../i18n/useWords.ts';
import type { MapArea, MapMarker } from '../../ports/map.ts';
import { usePreferences } from '../../storage/preferences.ts';
import { gap, usePalette } from '../../theme/index.ts';
import { roomyEntries, zoomToFit } from './map-scale.ts';
import { CentreMarker, EntryMarker, RiderMarker } from './markers.tsx';
import type { Nearby } from './useNearby.ts';
import type { Viewpoint } from './useViewpoint.ts';

const WHOLE_ISLAND = { centre: { lat: 23.7, lon: 121 }, zoom: 5.5 };
const CITY_ZOOM = 12.5;
/** On a short screen the circle runs under the chips and the sheet rather than shrink further. */
const SMALLEST_CIRCLE = 220;
const DOT_COLOURS = { stop: 'brand', station: 'rail', bikes: 'sign' } as const;

function useCamera(
  area: MapArea | undefined,
  { pin }: Viewpoint,
  room: number,
): { centre: LatLon; zoom: number } {
  const code = usePreferences((preferences) => preferences.city);
  const city = useBundled(allCities, [])?.find((each) => each.code === code);
  const across = Math.max(SMALLEST_CIRCLE, Math.min(room, useWindowDimensions().width) - gap.md);
  const framed = useMemo(() => {
    if (area) return { centre: area.centre, zoom: zoomToFit(2 * area.metres, across) };
    return city ? { centre: city, zoom: CITY_ZOOM } : WHOLE_ISLAND;
  }, [area, city, across]);
  return pin?.leftAt ?? framed;
}

interface NearbyMapProps {
  viewpoint: Viewpoint;
  nearby: Nearby;
  selected: string | undefined;
  onSelect(key: string): void;
  height: number;
  inset: { top: number; bottom: number };
}

export function NearbyMap({
  viewpoint,
  nearby: { surroundings, entries },
  selected,
  onSelect,
  height,
  inset,
}: NearbyMapProps): ReactElement {
  const { map } = useDevice();
  const palette = usePalette();
  const { t, say } = useWords();
  const { pin, rider } = viewpoint;
  const camera = useCamera(surroundings, viewpoint, height - inset.top - inset.bottom);

  const dots = useMemo(
    () =>
      entries.map(({ key, kind, name, lat, lon }) => ({
        id: key,
        lat,
        lon,
        colour: palette[DOT_COLOURS[kind]],
        label: say(name),
      })),
    [entries, palette, say],
  );

  const markers = useMemo(() => {
    const roomy = roomyEntries(entries, camera.zoom);
    const drawn: MapMarker[] = [
      ...roomy.filter(({ key }) => key !== selected).reverse(),
      ...entries.filter(({ key }) => key === selected),
    ].map((entry) => ({
      // A marker that is added anew goes over the others.
      id: entry.key === selected ? `${entry.key} selected` : entry.key,
      lat: entry.lat,
      lon: entry.lon,
      view: <EntryMarker entry={entry} selected={entry.key === selected} />,
    }));
    if (pin) drawn.push({ id: 'centre', ...pin.centre, view: <CentreMarker /> });
    if (rider) drawn.push({ id: 'rider', ...rider, view: <RiderMarker /> });
    return drawn;
  }, [entries, camera.zoom, selected, pin, rider]);

  return (
    <map.View
      label={t('nearby.map')}
      camera={camera}
      inset={inset}
      area={surroundings}
      dots={dots}
      labelsFromZoom={15.3}
      markers={markers}
      onDotPress={onSelect}
      onMoved={viewpoint.moveTo}
    />
  );
}
