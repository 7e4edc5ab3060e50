import { allCities } from '@lailo/network';
import { boundsAround } from '@lailo/transit';
import { MAIN_ISLAND, spreadOut } from '@lailo/transit/nearby';
import { useMemo, type ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useDevice } from '../../hooks/useDevice.ts';
import { useWords } from '../../i18n/useWords.ts';
import type { MapArea, MapCamera, MapMarker } from '../../ports/map.ts';
import { usePreferences } from '../../storage/preferences.ts';
import { usePalette } from '../../theme/index.ts';
import { CentreMarker, EntryMarker, RiderMarker } from './markers.tsx';
import type { Nearby } from './useNearby.ts';
import type { Viewpoint } from './useViewpoint.ts';

const CITY_ZOOM = 12.5;
/** The map keeps a margin of its own, which the rim of the circle may use. */
const FRAMED_SHARE = 0.85;
/** Markers closer than this share of the radius would cover each other, and stay dots. */
const CROWDED_SHARE = 0.2;
const DOT_COLOURS = { stop: 'brand', station: 'rail', bikes: 'sign' } as const;

function useCamera(area: MapArea | undefined, { pin }: Viewpoint): MapCamera {
  const code = usePreferences((preferences) => preferences.city);
  const city = useBundled(allCities, [])?.find((each) => each.code === code);
  const framed = useMemo(() => {
    if (area) return { bounds: boundsAround(area.centre, area.metres * FRAMED_SHARE) };
    return city ? { centre: city, zoom: CITY_ZOOM } : { bounds: MAIN_ISLAND };
  }, [area, city]);
  return pin?.byHand ? pin : framed;
}

interface NearbyMapProps {
  viewpoint: Viewpoint;
  nearby: Nearby;
  selected: string | undefined;
  onSelect(key: string): void;
  inset: { top: number; bottom: number };
}

export function NearbyMap({
  viewpoint,
  nearby: { surroundings, entries },
  selected,
  onSelect,
  inset,
}: NearbyMapProps): ReactElement {
  const { map } = useDevice();
  const palette = usePalette();
  const { t, say } = useWords();
  const { pin, rider } = viewpoint;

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
    const byImportance = (['bikes', 'station', 'stop'] as const).flatMap((kind) =>
      entries.filter((entry) => entry.kind === kind),
    );
    const roomy = spreadOut(byImportance, (surroundings?.metres ?? 0) * CROWDED_SHARE);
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
  }, [entries, surroundings, selected, pin, rider]);

  return (
    <map.View
      label={t('nearby.map')}
      camera={useCamera(surroundings, viewpoint)}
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
