import { SECOND } from '../time.ts';
import type { Armed } from './armed.ts';
import type { Coming } from './coming-buses.ts';
import type { Plan } from './plan.ts';
import { busOnTrip } from './tapped-trip.ts';

/** An estimate that slips by more than this between two polls may be another bus's. */
export const SLIP = 90 * SECOND;

export interface Choice extends Pick<Armed, 'letGo'> {
  bus: Coming | undefined;
}

/** Which of the coming buses the rider is waiting for. */
export function awaitedBus(
  plan: Plan,
  { plate, letGo }: Armed,
  tracked: readonly Coming[],
  timetabled: Coming | undefined,
): Choice {
  const { trip } = plan;
  if (plate && (plan.plate || trip || plan.following)) {
    return { bus: tracked.find((bus) => bus.plate === plate) };
  }
  if (trip) {
    const byTimetable = { source: 'timetable', dueAt: trip.dueAt, lastBus: trip.last } as const;
    return { bus: busOnTrip(trip, tracked) ?? byTimetable };
  }

  // The rider saw an estimate or a timetable, and not a bus known only by its position.
  const estimated = tracked.length > 0 && tracked[0]?.source !== 'position';
  const [next, following] = estimated ? tracked : [timetabled];
  if (!letGo || !next) return { bus: next, letGo };
  const isLetGo =
    next.plate && letGo.plate ? next.plate === letGo.plate : next.dueAt <= letGo.dueAt + SLIP;
  return isLetGo
    ? { bus: following, letGo: { plate: next.plate, dueAt: next.dueAt } }
    : { bus: next, letGo };
}
