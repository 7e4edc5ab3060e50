import { MINUTE, SECOND, type Instant } from '../time.ts';
import type { RouteNews } from './call-news.ts';
import type { SharedCall } from './layout.ts';

/** Estimates of one bus at different stops disagree by about this much. */
const SLACK = MINUTE;

/** Whether an earlier stop expects a bus after `due`, which must then be another bus. */
export function hasBusBehind(shared: SharedCall, news: RouteNews, due: Instant): boolean {
  return shared.some(({ pattern, call }) =>
    pattern.calls
      .slice(0, call.order)
      .some((earlier) => news.get(earlier)?.buses.some((bus) => bus.due > due + SLACK)),
  );
}

/** When the last bus left, judged from its estimate further on. Undefined if none is beyond. */
export function lastLeftAt(shared: SharedCall, news: RouteNews, now: Instant): Instant | undefined {
  let latest: Instant | undefined;
  for (const { pattern, call } of shared) {
    for (let index = call.order; index < pattern.calls.length; index++) {
      const later = pattern.calls[index]!;
      const bus = news.get(later)?.buses[0];
      if (!bus?.tracked || (bus.patternId ?? pattern.id) !== pattern.id) continue;
      const left = bus.due - (later.runSeconds - call.runSeconds) * SECOND;
      if (left <= now + SLACK) latest = Math.max(left, latest ?? left);
      break;
    }
  }
  return latest;
}
