import { displayArrival } from './arrival-display.ts';
import type { Eta } from './live.ts';
import type { StopService } from './network.ts';
import { DAY, MINUTE, type Instant } from './time.ts';

const UNTIMED_ORDER = [
  'notDeparted',
  'departed',
  'unknown',
  'skipped',
  'ended',
  'noService',
  'dayOff',
] as const;

function untimedRank(kind: (typeof UNTIMED_ORDER)[number]): number {
  return (2 + UNTIMED_ORDER.indexOf(kind)) * DAY;
}

/** Lowest for the soonest, and highest for routes that aren't running. */
export function arrivalRank(eta: Eta | undefined, now: Instant): number {
  const reading = displayArrival(eta, now);
  switch (reading.kind) {
    case 'arriving':
      return 0;
    case 'minutes':
      return reading.minutes * MINUTE;
    case 'scheduled':
      return Math.max(MINUTE, reading.at - now);
    default:
      return untimedRank(reading.kind);
  }
}

/** 5 before 18 before 藍1. */
export function compareRouteNames(a: string, b: string): number {
  const padded = (name: string): string =>
    name.replace(/\d+/g, (digits) => digits.padStart(5, '0'));
  const [first, second] = [padded(a), padded(b)];
  return Number(first > second) - Number(first < second);
}

/** By `arrivalRank`, then by name. A bus that can't be boarded follows all that are running. */
export function compareServices(
  rankOf: (service: StopService) => number | undefined,
): (a: StopService, b: StopService) => number {
  const rank = (service: StopService): number => {
    const setsDownOnly = service.terminates || service.boarding === 'alightOnly';
    const own = rankOf(service) ?? untimedRank('unknown');
    return setsDownOnly ? Math.max(own, untimedRank('unknown') + 1 + Math.min(own, DAY / 2)) : own;
  };
  return (a, b) => rank(a) - rank(b) || compareRouteNames(a.route.name.zh, b.route.name.zh);
}
