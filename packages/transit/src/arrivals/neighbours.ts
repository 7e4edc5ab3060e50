import { MINUTE, SECOND, type Instant } from '../time.ts';
import type { RouteNews } from './call-news.ts';
import type { SharedCall } from './layout.ts';

/** Estimates of one bus at different stops disagree by about this much. */
const SLACK = MINUTE;

/** Going back along the route, one bus's estimates only get sooner. A later one is another bus. */
export function hasBusBehind(shared: SharedCall, news: RouteNews, due: Instant): boolean {
  return shared.some(({ pattern, call }) => {
    let soonest = due;
    for (const earlier of pattern.calls.slice(0, call.order).reverse()) {
      for (const bus of news.get(earlier)!.buses) {
        if (bus.due > soonest + SLACK) return true;
        soonest = Math.min(soonest, bus.due);
      }
    }
    return false;
  });
}

/** Whether the feed says that no more buses will set out towards this call today. */
export function allHaveSetOut(shared: SharedCall, news: RouteNews): boolean {
  return shared.every(({ pattern }) => {
    const { reports } = news.get(pattern.calls[0]!)!;
    return (
      reports.length > 0 && reports.every(({ state }) => state === 'ended' || state === 'dayOff')
    );
  });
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
