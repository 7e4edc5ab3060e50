import { HOUR, MINUTE, type Instant } from '../time.ts';
import type { RailAnswer, RailDeparture } from './answers.ts';

/** Older delays, positions and seats are not passed off as live. */
export const RAIL_LIVE_FOR = 5 * MINUTE;
/** The relay refreshes a timetable several times in this long, unless it can't. */
const TIMETABLE_FRESH_FOR = HOUR;

export function isLive({ liveAt }: Pick<RailAnswer, 'liveAt'>, now: Instant): boolean {
  return liveAt !== undefined && now - Date.parse(liveAt) <= RAIL_LIVE_FOR;
}

/** When anything in an answer last came from the operator. */
export function lastHeard({ fetchedAt, liveAt = fetchedAt }: RailAnswer): Instant {
  return Math.max(Date.parse(fetchedAt), Date.parse(liveAt));
}

export function isStale(answer: RailAnswer, now: Instant): boolean {
  return now - lastHeard(answer) > TIMETABLE_FRESH_FOR;
}

/** How a departure stands at one moment. */
export interface Standing {
  /** Minutes late. Undefined is unknown, which is not on time. */
  delay: number | undefined;
  expectedAt: Instant;
  left: boolean;
}

export function standingOf(
  { departsAt, cancelled, live }: RailDeparture,
  answer: Pick<RailAnswer, 'liveAt'>,
  now: Instant,
): Standing {
  const scheduled = Date.parse(departsAt);
  const report = cancelled ? undefined : live;
  const expectedAt = scheduled + (report?.delay ?? 0) * MINUTE;
  if (report && !report.left && isLive(answer, now)) {
    return { delay: report.delay, expectedAt, left: false };
  }
  // An old delay is no longer shown, but it still keeps its train from being folded away early.
  const left = !!report?.left || now >= expectedAt + MINUTE;
  return { delay: undefined, expectedAt: scheduled, left };
}

/** The trains that have yet to leave, in the order that they are expected to. */
export function stillToLeave(
  trains: readonly RailDeparture[],
  answer: Pick<RailAnswer, 'liveAt'>,
  now: Instant,
): (Standing & { train: RailDeparture })[] {
  return trains
    .map((train) => ({ train, ...standingOf(train, answer, now) }))
    .filter(({ left }) => !left)
    .sort((a, b) => a.expectedAt - b.expectedAt);
}
