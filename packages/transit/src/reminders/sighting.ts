import { STALE_AFTER } from '../arrival-display.ts';
import type { Eta, Vehicle } from '../live.ts';
import { MINUTE, type Instant } from '../time.ts';

/** Longer than for an estimate, since some feeds report a bus only at stops. */
const POSITION_STALE_AFTER = 3 * MINUTE;

/** One poll of a route. */
export interface Sighting {
  etas: readonly Eta[];
  vehicles: readonly Vehicle[];
  /** The plates that say they have ended their duty. */
  offDuty: readonly string[];
}

/** Rows that are already stale say nothing of the present. A timetable doesn't go stale. */
export function withoutStale({ etas, vehicles, offDuty }: Sighting, now: Instant): Sighting {
  const ageOf = (row: { updatedAt: string }): number => now - Date.parse(row.updatedAt);
  return {
    etas: etas.filter(
      (eta) => ageOf(eta) <= STALE_AFTER || (eta.seconds === null && eta.scheduled),
    ),
    vehicles: vehicles.filter((vehicle) => ageOf(vehicle) <= POSITION_STALE_AFTER),
    offDuty,
  };
}

export function vehicleOf({ vehicles }: Sighting, plate: string | undefined): Vehicle | undefined {
  return vehicles.find((vehicle) => vehicle.plate === plate);
}
