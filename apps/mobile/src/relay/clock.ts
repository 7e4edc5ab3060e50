import { SECOND, type Clock } from '@lailo/transit';

/** Covers the `Date` header's whole seconds and a slow answer's time on the way. */
const TOLERANCE = 5 * SECOND;

export interface RelayClock extends Clock {
  observe(headers: Headers): void;
}

/** The phone's clock, corrected by the relay's answers, so that a wrong one can't age an ETA. */
export function createRelayClock(phone: Clock): RelayClock {
  let correction = 0;
  const now = (): number => phone.now() + correction;
  return {
    now,
    observe(headers) {
      const ahead = now() - Date.parse(headers.get('date') ?? '');
      // A cached answer keeps its first date, so it may rightly be as old as its lifetime.
      const maxAge = /max-age=(\d+)/.exec(headers.get('cache-control') ?? '')?.[1];
      const lifetime = Number(maxAge ?? 0) * SECOND;
      if (ahead < -TOLERANCE || ahead > lifetime + TOLERANCE) correction -= ahead;
    },
  };
}
