import { planDoorToDoor, type Plan, type PlanProblem } from '@lailo/network/plan';
import { toTaipeiIso } from '@lailo/transit';
import type { DoorTrip } from '@lailo/transit/plan';
import type { Device } from '../../ports/index.ts';

/** Only two stops' ids and a time leave the phone. */
export function planTrip(
  { bundle, trips }: Pick<Device, 'bundle' | 'trips'>,
  trip: DoorTrip,
  signal?: AbortSignal,
): Promise<Plan | PlanProblem> {
  return planDoorToDoor(bundle, trip, ({ origin, destination, departAt }) => {
    const ends = { origin: { stopId: origin.id }, destination: { stopId: destination.id } };
    return trips.plan({ ...ends, departAt: toTaipeiIso(departAt) }, signal);
  });
}
