import { bearingDegrees, type LatLon, type Region } from '@lailo/transit';
import { typicalOffsets } from '../../simulator/bus/driving.ts';
import type { RouteKeys, StopRecord } from '../../simulator/bus/records.ts';
import { UID_PREFIXES } from '../../simulator/bus/uid-prefixes.ts';
import { POINT, fail, positionOf, readPoint, type Place } from '../notation.ts';
import { idFor, type Poles } from './poles.ts';
import type { PatternEntry, RegionFile, RouteEntry } from './region-file.ts';

/** A place, then TDX's own StopID after `#`, then ↑ for board only or ↓ for alight only. */
const STOP = /^(.+?)(?:#(\d+))?([↑↓])?$/;
const BOARDING: Record<string, number> = { '↑': 1, '↓': -1 };
/** Elsewhere, routes share a pole's StopUID. */
const STOP_ID_PER_ROUTE: Region[] = ['Taipei', 'NewTaipei', 'Tainan', 'Kaohsiung', 'KinmenCounty'];

export interface SamplePattern extends Omit<PatternEntry, 'stops'> {
  route: RouteEntry;
  keys: RouteKeys;
  stops: StopRecord[];
  /** Minutes from the first stop to each stop. */
  offsets: number[];
  shape: LatLon[];
}

interface Visit extends Place {
  stopId: string | undefined;
  boarding: number;
}

/** A bare point between two stops is a bend in the road. */
function readStep(word: string, { places, region }: RegionFile): Visit | LatLon {
  if (POINT.test(word)) return readPoint(word);
  const [, key, stopId, mark = ''] = STOP.exec(word) ?? [];
  const place = places.find((candidate) => candidate.key === key);
  if (!place) fail(`no place called ${key} in ${region}`);
  return { ...place, stopId, boarding: BOARDING[mark] ?? 0 };
}

function offsetsOf(visits: LatLon[], minutes: number | undefined): number[] {
  const seconds = typicalOffsets(visits);
  const perSecond = minutes ? minutes / Math.max(...seconds) : 1 / 60;
  return seconds.map((offset) => Math.round(offset * perSecond));
}

export function patternsOf(route: RouteEntry, file: RegionFile, poles: Poles): SamplePattern[] {
  const prefix = UID_PREFIXES[file.region];
  const hasOwnStopIds = STOP_ID_PER_ROUTE.includes(file.region);

  return route.patterns.map((entry) => {
    const shape = entry.stops.map((word) => readStep(word, file));
    const visits = shape.filter((step): step is Visit => 'name' in step);
    const stops = visits.map((visit, index): StopRecord => {
      const closesLoop = visit === visits.at(-1) && visit.key === visits[0]?.key;
      const step = closesLoop ? 0 : shape.indexOf(visit);
      const bearing = bearingDegrees(shape[step - 1] ?? visit, shape[step + 1] ?? visit);
      const { stationId, ...pole } = poles.beside(visit, bearing);
      const id = visit.stopId ?? (hasOwnStopIds ? idFor(route.id + stationId) : stationId);
      return {
        StopUID: prefix + id,
        StopID: id,
        StopName: visit.name,
        StopSequence: index + 1,
        StopBoarding: visit.boarding,
        StopPosition: positionOf(pole),
        StationID: stationId,
      };
    });
    const keys = {
      RouteUID: prefix + route.id,
      RouteID: route.id,
      RouteName: route.name,
      SubRouteUID: prefix + entry.id,
      SubRouteID: entry.id,
      SubRouteName: entry.name ?? route.name,
      Direction: entry.direction,
    };
    const { headways, trips } = route;
    const offsets = offsetsOf(visits, entry.minutes);
    return { headways, trips, ...entry, route, keys, stops, offsets, shape };
  });
}
