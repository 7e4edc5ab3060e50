import { minBy } from '../collections.ts';
import { MINUTE, SECOND, type Instant } from '../time.ts';
import { rideCandidates } from './alighting-choice.ts';
import { lostAt, type Armed } from './armed.ts';
import { comingBuses } from './coming-buses.ts';
import { ALIGHTING_STOPS, type EndReason } from './model.ts';
import { approachTo, approachesTo, etaAt, hasLeft, type Approach, type Way } from './place.ts';
import type { Plan } from './plan.ts';
import { vehicleOf, type Sighting } from './sighting.ts';
import { busOnTrip } from './tapped-trip.ts';

/** A poor fix can put a bus this many stops back without its having started again. */
const JITTER_STOPS = 3;

/** How long before the destination the rider wants to be told. */
export function noticeNeeded({ leadMin }: Plan, { pattern, call }: Way): number {
  if (leadMin) return leadMin * MINUTE;
  const cue = pattern.calls[call.order - 1 - ALIGHTING_STOPS];
  return (call.runSeconds - (cue?.runSeconds ?? 0)) * SECOND;
}

/** The tapped departure once it has set out, else the nearest bus upstream. */
function defaultPlate({ boarding, target, trip }: Plan, sighting: Sighting): string | undefined {
  const heading = approachesTo(target, sighting.vehicles).filter(({ stops }) => stops > 0);
  if (!boarding) return minBy(heading, ({ stops }) => stops)?.vehicle.plate;
  const vehicles = heading.map(({ vehicle }) => vehicle);
  if (trip) {
    const underWay = vehicles.filter((vehicle) => hasLeft(vehicle, 1));
    return busOnTrip(trip, approachesTo(boarding, underWay))?.vehicle.plate;
  }
  const patterns = boarding.ways.map(({ pattern }) => pattern);
  const [nearest] = rideCandidates(vehicles, patterns, boarding, target);
  return nearest?.upstream ? nearest.vehicle.plate : undefined;
}

function hasRestarted({ reached }: Armed, { vehicle }: Approach): boolean {
  if (!reached) return false;
  const back = reached.order - vehicle.nearStopOrder;
  if (vehicle.nearStopOrder === 1) return back > 1;
  return reached.patternId === vehicle.patternId && back > JITTER_STOPS;
}

export function observeAlighting(
  plan: Plan,
  armed: Armed,
  sighting: Sighting,
  now: Instant,
): Armed | EndReason {
  const { target, boarding } = plan;
  const plate = armed.plate ?? defaultPlate(plan, sighting);
  const vehicle = vehicleOf(sighting, plate);
  const approach = approachTo(target, vehicle);
  if (!approach) {
    // Until it is seen on the trip, the bus may still be finishing the one before.
    if (!plate || !armed.reached) return armed;
    if (vehicle) return 'turned';
    return sighting.offDuty.includes(plate) ? 'offDuty' : { ...armed, basis: 'lost' };
  }
  if (hasRestarted(armed, approach)) return 'turned';

  const eta = etaAt(target, sighting.etas);
  const tracked = eta ? comingBuses(target, eta, sighting.vehicles, now) : [];
  const dueAt = tracked.find((bus) => bus.plate === plate)?.dueAt ?? Math.max(approach.dueAt, now);
  const pickUp = boarding && approachTo(boarding, vehicle);
  const aboard = pickUp?.hasLeft ?? true;

  let fireAt = dueAt - noticeNeeded(plan, approach);
  if (aboard && approach.stops <= (plan.leadMin ? 0 : ALIGHTING_STOPS)) fireAt = now;
  // Stops are counted from the feed. The clock takes over only if the bus is lost.
  else if (!aboard || !plan.leadMin) fireAt = Math.max(fireAt, pickUp?.dueAt ?? 0, lostAt(now));

  const { patternId, nearStopOrder } = approach.vehicle;
  const furthest = armed.reached?.patternId === patternId ? armed.reached.order : 0;
  return {
    ...armed,
    plate,
    reached: { patternId, order: Math.max(furthest, nearStopOrder) },
    dueAt,
    fireAt,
    heardAt: now,
    stops: approach.stops,
    basis: 'live',
  };
}
