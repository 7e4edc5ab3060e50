import type { BikeCounts, BikeStation } from '../bikes/index.ts';
import { uniqueBy } from '../collections.ts';
import type { LatLon } from '../geo.ts';
import { setsDownOnly, type Route, type Station, type Stop, type StopService } from '../network.ts';
import type { Name } from '../text.ts';

interface Entry extends LatLon {
  /** Unique among entries of every kind. */
  key: string;
  name: Name;
  metres: number;
}

export interface StopEntry extends Entry {
  kind: 'stop';
  stop: Stop;
  services: readonly StopService[];
}

export interface StationEntry extends Entry {
  kind: 'station';
  station: Station;
  /** A metro station's lines. */
  lines: Route[];
}

export interface BikeEntry extends Entry {
  kind: 'bikes';
  /** Undefined offline. */
  counts: BikeCounts | undefined;
}

/** Something to ride from, at its distance from where the rider is looking. */
export type NearbyEntry = StopEntry | StationEntry | BikeEntry;

export function stopEntry(stop: Stop, metres: number, services: readonly StopService[]): StopEntry {
  const { id, name, lat, lon } = stop;
  return { kind: 'stop', key: `stop ${id}`, name, lat, lon, metres, stop, services };
}

export function stationEntry(
  station: Station,
  metres: number,
  services: readonly StopService[],
): StationEntry {
  const { kind, id, name, lat, lon } = station;
  const lines = uniqueBy(services, ({ route }) => route.id).map(({ route }) => route);
  return { kind: 'station', key: `${kind} ${id}`, name, lat, lon, metres, station, lines };
}

export function bikeEntry(station: BikeStation, metres: number, online: boolean): BikeEntry {
  const { id, lat, lon } = station;
  const name = { zh: station.name, en: station.nameEn };
  const counts = online ? station : undefined;
  return { kind: 'bikes', key: `bikes ${id}`, name, lat, lon, metres, counts };
}

/** The few routes that stand for a stop: in the given order, but those that can be boarded first. */
export function leadingServices(services: readonly StopService[], count: number): StopService[] {
  const boardable = services.filter((service) => !setsDownOnly(service));
  return [...new Set([...boardable, ...services])].slice(0, count);
}

export function countRoutes(services: readonly StopService[]): number {
  return new Set(services.map(({ route }) => route.id)).size;
}
