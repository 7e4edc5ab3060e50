import type { BusSchedule } from '@lailo/tdx/static';
import { minBy } from '@lailo/transit';
import { placeTimes, timedCalls } from '@lailo/transit/timetable';
import type { PatternDraft } from '../drafts.ts';

type Scheduled = Pick<
  PatternDraft,
  'subRouteId' | 'direction' | 'operatorIds' | 'calls' | 'trips' | 'bands'
>;

/**
 * Adds a schedule to the patterns of its route, and returns how many trips fitted none. A joint
 * route has a pattern for each operator, so each trip goes to the one that holds its stop ids.
 */
export function addSchedule(patterns: readonly Scheduled[], schedule: BusSchedule): number {
  const { subRouteId, direction } = schedule;
  const isOwn = (pattern: Scheduled): boolean =>
    pattern.operatorIds.some((id) => id === schedule.operatorId);
  const candidates = patterns
    .filter((pattern) => pattern.subRouteId === subRouteId && pattern.direction === direction)
    .sort((a, b) => Number(isOwn(b)) - Number(isOwn(a)));
  const [own] = candidates;
  if (!own) return schedule.trips.length;

  const operatorIds = [...new Set(candidates.flatMap((pattern) => pattern.operatorIds))];
  const onlyOperator = operatorIds.length === 1 ? operatorIds[0]! : null;
  const operatorId = isOwn(own) ? schedule.operatorId : onlyOperator;
  own.bands.push(...schedule.bands.map((band) => ({ ...band, operatorId })));

  const ways = candidates.map((pattern) => ({
    pattern,
    calls: pattern.calls.map(({ pole, sequence }) => ({ stopId: pole.id, sequence })),
  }));
  let unplaced = 0;
  for (const { service, times } of schedule.trips) {
    const placings = ways.map(({ pattern, calls }) => ({ pattern, ...placeTimes(times, calls) }));
    const { pattern, ...placed } = minBy(placings, (placing) => -timedCalls(placing))!;
    if (placed.offsets.length === 0) unplaced++;
    else pattern.trips.push({ ...placed, service, operatorId });
  }
  return unplaced;
}
