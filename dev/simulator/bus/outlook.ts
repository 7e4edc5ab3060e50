import { MINUTE, SECOND, groupBy, type Instant } from '@lailo/transit';
import { arrivalAt, departureAt, endOf, progressOf } from './driving.ts';
import type { Call, Pattern, Run, Scene, StopStatus } from './model.ts';

/** Coaches get no estimate for stops further off than this. */
const COACH_HORIZON = 40 * MINUTE;
const LISTED_BUSES = 2;

export interface Approach {
  run: Run;
  seconds: number;
  /** The call that the bus is at or last left. */
  currentIndex: number;
}

/** What a source knows about one call. */
export interface Outlook {
  pattern: Pattern;
  call: Call;
  index: number;
  status: StopStatus;
  /** Tracked buses, nearest first. Empty unless the status is normal. */
  coming: Approach[];
  /** The next trip, tracked or not. */
  next: { trackedFrom: Instant; arrivesAt: Instant } | undefined;
}

function patternOutlooks(scene: Scene, pattern: Pattern, today: Run[]): Outlook[] {
  const { at, route, statuses } = scene;
  const horizon = route.region === 'InterCity' ? at + COACH_HORIZON : Infinity;
  const unfinished = today
    .filter((run) => run.offDutyAt === undefined && endOf(run) > at)
    .sort((a, b) => a.start - b.start);
  const tracked = unfinished
    .filter((run) => run.trackedFrom <= at)
    .map((run) => ({ run, currentIndex: progressOf(run, at).index }));
  const idle = today.length > 0 ? 'ended' : 'dayOff';

  return pattern.calls.map((call, index): Outlook => {
    const isDue = (run: Run): boolean => departureAt(run, index) > at;
    const coming = tracked
      .filter(({ run }) => isDue(run) && (run.steered || arrivalAt(run, index) <= horizon))
      .map(({ run, currentIndex }) => {
        const seconds = Math.max(0, Math.round((arrivalAt(run, index) - at) / SECOND));
        return { run, currentIndex, seconds };
      })
      .sort((a, b) => a.seconds - b.seconds);
    const trip = unfinished.find(isDue);
    const status = statuses?.get(call) ?? (coming[0] ? 'normal' : trip ? 'notDeparted' : idle);
    const runs = trip && (status === 'normal' || status === 'notDeparted');
    return {
      pattern,
      call,
      index,
      status,
      coming: status === 'normal' ? coming.slice(0, LISTED_BUSES) : [],
      next: runs ? { trackedFrom: trip.trackedFrom, arrivesAt: arrivalAt(trip, index) } : undefined,
    };
  });
}

export function outlooksOf(scene: Scene): Outlook[] {
  const runs = groupBy(scene.runs, ({ pattern }) => pattern);
  return scene.route.patterns.flatMap((pattern) =>
    patternOutlooks(scene, pattern, runs.get(pattern) ?? []),
  );
}
