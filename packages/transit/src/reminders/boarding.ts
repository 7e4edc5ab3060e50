import type { Eta } from '../live.ts';
import { MINUTE, type Instant } from '../time.ts';
import type { Armed } from './armed.ts';
import { SLIP, awaitedBus } from './awaited-bus.ts';
import { comingBuses, timetabledBus, type Coming } from './coming-buses.ts';
import { FEED_LAG_STOPS, leapOf } from './leap.ts';
import type { EndReason } from './model.ts';
import { approachTo, etaAt, type Approach } from './place.ts';
import type { Plan } from './plan.ts';
import { vehicleOf, type Sighting } from './sighting.ts';

interface Evidence extends Pick<Sighting, 'etas'> {
  eta: Eta | undefined;
  /** The bus that would be awaited from now on. */
  bus: Coming | undefined;
  /** Where the one awaited so far is. */
  approach: Approach | undefined;
}

/**
 * A plate from the vehicle feed is a guess. If that bus leaves while the stop's estimate goes on
 * counting down, it was the one before.
 */
function wasMismatched({ dueAt }: Armed, bus: Coming | undefined, now: Instant): boolean {
  if (bus?.source !== 'matched' || dueAt === null) return false;
  return dueAt > now + SLIP && Math.abs(bus.dueAt - dueAt) <= SLIP;
}

function hasPassed(armed: Armed, { etas, eta, bus, approach }: Evidence, now: Instant): boolean {
  if (wasMismatched(armed, bus, now)) return false;
  const stillAwaited = !!bus?.plate && bus.plate === armed.plate;
  // An estimate can name a bus that is beyond the stop on its previous lap.
  if (approach?.hasLeft) return armed.stops !== null || !stillAwaited;
  if (!eta || stillAwaited || armed.dueAt === null) return false;
  if ((approach?.stops ?? 0) > FEED_LAG_STOPS) return false;

  const movedOn = !bus || bus.dueAt > Math.max(armed.dueAt, now) + SLIP;
  if (armed.basis === 'scheduled') {
    return movedOn && armed.dueAt <= now && bus?.source === 'timetable';
  }
  if (movedOn && armed.dueAt <= now + SLIP) return true;
  // "Departed" speaks of an earlier bus if the awaited one dropped out of every feed far away.
  const wasFar = !approach && (armed.stops ?? 0) > FEED_LAG_STOPS;
  return eta.status === 'passed' && (!wasFar || etas.some(({ plate }) => plate === armed.plate));
}

/** The stop's estimate moves on to a later bus when the awaited one drops out of the feed. */
function standsIn(bus: Coming, armed: Armed, approach: Approach | undefined): boolean {
  if (bus.source === 'timetable') return true;
  return !!armed.plate && !approach && bus.plate !== armed.plate && bus.dueAt > armed.dueAt! + SLIP;
}

export function observeBoarding(
  plan: Plan,
  armed: Armed,
  sighting: Sighting,
  now: Instant,
): Armed | EndReason {
  const { target, leadMin = 0 } = plan;
  const eta = etaAt(target, sighting.etas);
  if (eta?.reason === 'skipped') return 'skipped';

  const tracked = comingBuses(target, eta, sighting.vehicles, now);
  const { bus, letGo } = awaitedBus(plan, armed, tracked, timetabledBus(eta));
  const approachOf = (plate: string | undefined): Approach | undefined =>
    approachTo(target, vehicleOf(sighting, plate));
  const approach = approachOf(armed.plate);
  if (hasPassed(armed, { etas: sighting.etas, eta, bus, approach }, now)) return 'passed';
  const leap = leapOf(plan, armed, bus, approach, now);
  if (leap?.movedOn && approachOf(leap.plate)?.hasLeft) return 'passed';

  if (armed.basis !== 'scheduled' && (!bus || standsIn(bus, armed, approach))) {
    return { ...armed, letGo, leap, basis: 'lost' };
  }
  if (!bus) return { ...armed, letGo };

  // While the awaited bus is missing from the vehicle feed, a match would be the one behind it.
  const plate = bus.source === 'matched' && !approach ? (armed.plate ?? bus.plate) : bus.plate;
  const awaited = plate === armed.plate ? approach : approachOf(plate);
  return {
    ...armed,
    letGo,
    leap,
    plate,
    dueAt: bus.dueAt,
    fireAt: bus.dueAt - leadMin * MINUTE,
    heardAt: now,
    stops: awaited && !awaited.hasLeft ? awaited.stops : null,
    basis: bus.source === 'timetable' ? 'scheduled' : 'live',
    lastBus: bus.lastBus || !!plan.trip?.last,
  };
}
