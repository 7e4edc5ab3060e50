import { SECOND, type Clock } from '@lailo/transit';

/** Covers the `Date` header's whole seconds, and errors too small for a rider to notice. */
const TOLERANCE = 5 * SECOND;

export interface RelayClock extends Clock {
  /** `elapsed` is the time since the request, which is long if the app was suspended meanwhile. */
  observe(headers: Headers, elapsed: number): void;
}

/** The phone's clock, corrected by the relay's answers, so that a wrong one can't age an ETA. */
export function createRelayClock(phone: Clock): RelayClock {
  let correction = 0;
  const now = (): number => phone.now() + correction;
  return {
    now,
    observe(headers, elapsed) {
      const ahead = now() - Date.parse(headers.get('date') ?? '');
      // A cached answer keeps its first date, so it may rightly be as old as its lifetime.
      const maxAge = /max-age=(\d+)/.exec(headers.get('cache-control') ?? '')?.[1];
      const lifetime = Number(maxAge ?? 0) * SECOND;
      if (ahead < -TOLERANCE || ahead > lifetime + elapsed + TOLERANCE) correction -= ahead;
    },
  };
}
