import type { BusSchedule } from '@lailo/tdx/static';
import { minBy } from '@lailo/transit';
import type { PatternDraft } from '../drafts.ts';
import { placeTimes, timedCalls } from './trips.ts';

type Scheduled = Pick<
  PatternDraft,
  'subRouteId' | 'direction' | 'operatorIds' | 'calls' | 'trips' | 'bands'
>;

/** A schedule can name a company that doesn't run the pattern at all. */
function operatorOf({ operatorIds }: Scheduled, stated: string | null): string | null {
  if (operatorIds.length === 1) return operatorIds[0]!;
  return operatorIds.find((id) => id === stated) ?? null;
}

/**
 * Adds a schedule to the patterns of its route, and returns how many trips fitted none. A joint
 * route has a pattern for each operator, so each trip goes to the one that holds its stop ids.
 */
export function addSchedule(patterns: readonly Scheduled[], schedule: BusSchedule): number {
  const { subRouteId, direction, operatorId } = schedule;
  const isOwn = (pattern: Scheduled): number =>
    Number(pattern.operatorIds.some((id) => id === operatorId));
  const candidates = patterns
    .filter((pattern) => pattern.subRouteId === subRouteId && pattern.direction === direction)
    .sort((a, b) => isOwn(b) - isOwn(a));

  const [own] = candidates;
  if (!own) return schedule.trips.length;
  for (const band of schedule.bands) {
    own.bands.push({ ...band, operatorId: operatorOf(own, operatorId) });
  }

  let unplaced = 0;
  for (const { service, times } of schedule.trips) {
    const placings = candidates.map((each) => ({
      pattern: each,
      ...placeTimes(times, each.calls),
    }));
    const { pattern, ...placed } = minBy(placings, (placing) => -timedCalls(placing))!;
    if (placed.offsets.length === 0) unplaced++;
    else pattern.trips.push({ ...placed, service, operatorId: operatorOf(pattern, operatorId) });
  }
  return unplaced;
}
