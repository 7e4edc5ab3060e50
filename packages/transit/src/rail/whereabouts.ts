import { MINUTE, type Instant } from '../time.ts';
import type { TrainDetail } from './answers.ts';
import { scheduledPosition } from './progress.ts';
import { isLive } from './standing.ts';
import type { TrainCall } from './train.ts';

/** Where a train is: by the live feed, which also gives `delay`, or else by the timetable. */
export type Whereabouts =
  | { stage: 'cancelled' | 'waiting' | 'arrived'; position?: undefined; delay?: undefined }
  | { stage: 'running'; position: number; delay: number | undefined };

/** A call whose times include `delay` minutes. */
export interface ExpectedCall extends TrainCall {
  delay: number;
}

/** A delay moves only the calls that the train has yet to leave. */
export function expectedCalls({ calls }: TrainDetail, whereabouts?: Whereabouts): ExpectedCall[] {
  return calls.map(({ arrivesAt, departsAt, ...call }, index) => {
    const ahead = index >= (whereabouts?.position ?? Infinity) && !call.cancelled;
    const delay = ahead ? (whereabouts?.delay ?? 0) : 0;
    const moved = (time: string): Instant => Date.parse(time) + delay * MINUTE;
    return { ...call, arrival: moved(arrivesAt), departure: moved(departsAt), delay };
  });
}

export function whereaboutsOf(detail: TrainDetail, now: Instant): Whereabouts {
  const calls = expectedCalls(detail);
  if (calls.every((call) => call.cancelled)) return { stage: 'cancelled' };
  const progress = isLive(detail, now) ? detail.progress : undefined;
  if (!progress && now < calls[0]!.departure) return { stage: 'waiting' };
  const position = progress?.position ?? scheduledPosition(calls, now);
  if (position === calls.length - 1) return { stage: 'arrived' };
  return { stage: 'running', position, delay: progress?.delay };
}
