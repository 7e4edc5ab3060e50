import { foldText, uniqueBy } from '@lailo/transit';
import type { Pole, RouteWithPatterns, SiteDraft } from '../drafts.ts';
import { clusterByName } from './clusters.ts';

const INTERCHANGE_METRES = 500;

/** The Airport MRT's 三重站 is Taipei Metro's 三重. */
function stationName(pole: Pole): string {
  return foldText(pole.name.zh).replace(/站$/, '');
}

/** One site and stop for each station, which takes the id of its first line's platforms. */
export function groupMetroSites(lines: readonly RouteWithPatterns[]): SiteDraft[] {
  const calls = lines.flatMap((line) => line.patterns).flatMap((pattern) => pattern.calls);
  const poles = uniqueBy(calls, (call) => call.pole.id).map((call) => call.pole);
  return clusterByName(poles, stationName, INTERCHANGE_METRES).map((platforms) => {
    const { id, name, lat, lon, city } = platforms[0];
    const poleIds = platforms.map((platform) => platform.id);
    return { kind: 'metro', name, stops: [{ id, poleIds, lat, lon, city, heading: null }] };
  });
}
