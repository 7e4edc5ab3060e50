import type { Service, Stop } from '@lailo/transit';
import type { Platform, Trains } from '@lailo/transit/metro';
import { JSON_LIST, type Bundle } from '../driver.ts';
import { unpackDeltas } from '../packing.ts';
import { scheduleWhere } from '../schedules.ts';
import { findStop } from '../stops.ts';
import { metroNetwork } from './network.ts';

export interface MetroStation {
  stop: Stop;
  platforms: Platform[];
  /** For every kind of day. */
  trains: Trains[];
}

interface TrainsRow {
  pole_id: string;
  pattern_id: string;
  headsign_zh: string;
  headsign_en: string;
  express: number;
  days: string;
  first_departure: number;
  last_departure: number;
  departures: Uint8Array | null;
}

async function trainsFrom(bundle: Bundle, platforms: readonly Platform[]): Promise<Trains[]> {
  const rows = await bundle.all<TrainsRow>(
    `SELECT * FROM metro_trains WHERE pole_id IN ${JSON_LIST} ORDER BY key`,
    [JSON.stringify(platforms.map(({ id }) => id))],
  );
  const { bands } = await scheduleWhere(bundle, `patterns.id IN ${JSON_LIST}`, [
    JSON.stringify(rows.map((row) => row.pattern_id)),
  ]);
  return rows.map((row) => ({
    platformId: row.pole_id,
    headsign: { zh: row.headsign_zh, en: row.headsign_en },
    express: row.express === 1,
    service: JSON.parse(row.days) as Service,
    first: row.first_departure,
    last: row.last_departure,
    departures: row.departures ? unpackDeltas(row.departures) : [],
    bands: bands.filter(({ patternId }) => patternId === row.pattern_id),
  }));
}

/** The whole station that any of its platforms' ids stands for, with that platform first. */
export async function findMetroStation(bundle: Bundle, id: string): Promise<MetroStation | null> {
  const [stop, { platformsAt }] = await Promise.all([findStop(bundle, id), metroNetwork(bundle)]);
  const platforms = stop && platformsAt.get(stop.id);
  if (!platforms) return null;
  return {
    stop,
    platforms: [...platforms].sort((a, b) => Number(b.id === id) - Number(a.id === id)),
    trains: await trainsFrom(bundle, platforms),
  };
}
