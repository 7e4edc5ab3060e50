import { groupBy, type LatLon, type StopService } from '@lailo/transit';
import {
  nearestFirst,
  NEARBY_METRES,
  stationEntry,
  stopEntry,
  WIDER_METRES,
  type StationEntry,
  type StopEntry,
} from '@lailo/transit/nearby';
import type { Bundle } from '../driver.ts';
import { stationsWithin } from '../stations.ts';
import { servicesAtStops } from '../stop-services.ts';
import { stopsWithin } from '../stops.ts';

export interface Surroundings {
  centre: LatLon;
  /** The radius that was searched. */
  metres: number;
  /** Nearest first. */
  entries: (StopEntry | StationEntry)[];
}

async function search(bundle: Bundle, centre: LatLon, radius: number): Promise<Surroundings> {
  const [stops, stations] = await Promise.all([
    stopsWithin(bundle, centre, radius),
    stationsWithin(bundle, centre, radius),
  ]);
  const stopIds = stops.map(({ stop }) => stop.id);
  const services = groupBy(await servicesAtStops(bundle, stopIds), ({ stop }) => stop.id);
  const at = ({ id }: { id: string }): readonly StopService[] => services.get(id) ?? [];
  const entries = nearestFirst([
    ...stops
      .filter(({ stop }) => stop.kind === 'bus')
      .map(({ stop, metres }) => stopEntry(stop, metres, at(stop))),
    ...stations.map(({ station, metres }) => stationEntry(station, metres, at(station))),
  ]);
  return { centre, metres: radius, entries };
}

/** The stops and stations around a point. With `mayWiden` it looks further if there are none. */
export async function surroundingsOf(
  bundle: Bundle,
  centre: LatLon,
  mayWiden = false,
): Promise<Surroundings> {
  const close = await search(bundle, centre, NEARBY_METRES);
  return close.entries.length === 0 && mayWiden ? search(bundle, centre, WIDER_METRES) : close;
}
