import { dueAt, type Eta, type Vehicle } from '../live.ts';
import { SECOND, type Instant } from '../time.ts';
import { approachesTo, hasLeft, type Approach, type Place } from './place.ts';

export interface Coming {
  /** A `named` estimate came with its plate; a `matched` one took it from the vehicle feed. */
  source: 'named' | 'matched' | 'position' | 'timetable';
  plate?: string | undefined;
  dueAt: Instant;
  lastBus: boolean;
}

/** Traffic can stretch a run a long way, but not past this. */
function couldTake(seconds: number, { runSeconds }: Approach): boolean {
  const longest = (typical: number): number => 3 * Math.max(0, typical) + 180;
  return seconds <= longest(runSeconds) && runSeconds <= longest(seconds);
}

/**
 * The tracked buses on their way to a place, soonest first. The vehicle feed lags, so a bus that
 * is much too near for the estimate is an earlier one, which the estimate has already left behind.
 */
export function comingBuses(
  place: Place,
  eta: Eta | undefined,
  vehicles: readonly Vehicle[],
  now: Instant,
): Coming[] {
  const upstream = approachesTo(place, vehicles)
    .filter((approach) => !approach.hasLeft)
    .sort((a, b) => a.runSeconds - b.runSeconds);
  const buses: Coming[] = [];

  for (const estimate of eta && eta.status !== 'notDeparted' ? [eta, eta.following] : []) {
    const due = eta && estimate && dueAt({ seconds: estimate.seconds, updatedAt: eta.updatedAt });
    if (!estimate || due === undefined) break;
    const index = upstream.findIndex((approach) =>
      estimate.plate
        ? approach.vehicle.plate === estimate.plate
        : couldTake((due - now) / SECOND, approach),
    );
    buses.push({
      source: estimate.plate ? 'named' : 'matched',
      plate: estimate.plate ?? upstream[index]?.vehicle.plate,
      dueAt: due,
      lastBus: eta?.status === 'lastBus',
    });
    upstream.splice(0, index + 1);
  }

  for (const { vehicle, dueAt: due } of upstream) {
    // A position can't tell when a bus will leave its first stop.
    if (!hasLeft(vehicle, 1)) continue;
    const dueAt = Math.max(due, buses.at(-1)?.dueAt ?? now);
    buses.push({ source: 'position', plate: vehicle.plate, dueAt, lastBus: false });
  }
  return buses;
}

/** The next departure that is only forecast or timetabled. */
export function timetabledBus(eta: Eta | undefined): Coming | undefined {
  const forecast = eta?.status === 'notDeparted' ? dueAt(eta) : undefined;
  const due = forecast ?? (eta?.scheduled && Date.parse(eta.scheduled.at));
  if (due === undefined) return undefined;
  return { source: 'timetable', dueAt: due, lastBus: !!eta?.scheduled?.last };
}
