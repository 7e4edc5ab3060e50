import { displayArrival } from './arrival-display.ts';
import type { Eta } from './live.ts';
import { setsDownOnly, type StopService } from './network.ts';
import { DAY, MINUTE, type Instant } from './time.ts';

/** Those after `unknown` mean that no bus is coming. */
const UNTIMED_ORDER = [
  'notDeparted',
  'departed',
  'unknown',
  'skipped',
  'ended',
  'noService',
  'dayOff',
] as const;

const LONGER_THAN_ANY_WAIT = 2 * DAY;

function untimedRank(kind: (typeof UNTIMED_ORDER)[number]): number {
  return LONGER_THAN_ANY_WAIT + UNTIMED_ORDER.indexOf(kind);
}

const UNKNOWN_RANK = untimedRank('unknown');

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

const TIERS = { boardable: 0, setsDownOnly: 1, notRunning: 2 };

function tierOf(service: StopService, rank: number): number {
  if (rank > UNKNOWN_RANK) return TIERS.notRunning;
  return setsDownOnly(service) ? TIERS.setsDownOnly : TIERS.boardable;
}

/** By tier, then by the `arrivalRank` that `rankOf` gives, then by name. */
export function compareServices(
  rankOf: (service: StopService) => number | undefined,
): (a: StopService, b: StopService) => number {
  return (a, b) => {
    const rankA = rankOf(a) ?? UNKNOWN_RANK;
    const rankB = rankOf(b) ?? UNKNOWN_RANK;
    return (
      tierOf(a, rankA) - tierOf(b, rankB) ||
      rankA - rankB ||
      compareRouteNames(a.route.name.zh, b.route.name.zh)
    );
  };
}
