import type { Pattern } from '../network.ts';
import type { Instant } from '../time.ts';
import { SLACK, type ExpectedBus, type RouteNews } from './call-news.ts';
import type { SharedCall } from './layout.ts';
import { fitsFinal, outlookAt } from './outlook.ts';
import type { Scene } from './scene.ts';

/** Whether the feed says that no more buses will leave the pattern's first stop today. */
function hasClosed(pattern: Pattern, news: RouteNews): boolean {
  const { reports } = news.get(pattern.calls[0]!)!;
  return (
    reports.length > 0 && reports.every(({ state }) => state === 'ended' || state === 'dayOff')
  );
}

/** Taipei timetables only the way out. Those buses turn round at the far end and come back. */
function wayOutBefore(pattern: Pattern, { days, routeNews }: Scene): Pattern | undefined {
  const isTimetabled = (each: Pattern): boolean => days.get(each)?.rough === false;
  if (pattern.direction === 0 || isTimetabled(pattern) || hasClosed(pattern, routeNews)) {
    return undefined;
  }
  const waysOut = [...days.keys()].filter(({ direction }) => direction === 0);
  if (!waysOut.some(isTimetabled)) return undefined;
  return waysOut.find(({ subRouteId }) => subRouteId === pattern.subRouteId) ?? waysOut[0];
}

/** Whether the day's final departure stands at its first stop, with estimates all the way out. */
function isFinalWaiting(wayOut: Pattern, { days, routeNews, now }: Scene): boolean {
  const [waiting, ...onward] = wayOut.calls.map((call) => routeNews.get(call)!.buses[0]);
  if (!waiting || !onward.every(Boolean)) return false;
  const start = (pattern: Pattern): SharedCall[0] => ({ pattern, call: pattern.calls[0]! });
  const waysOut = [...days.keys()].filter(({ direction }) => direction === 0);
  return fitsFinal(outlookAt([start(wayOut), ...waysOut.map(start)], days, now), waiting.due);
}

function noMoreToSetOut(scene: Scene): boolean {
  return scene.shared.every(({ pattern }) => {
    const wayOut = wayOutBefore(pattern, scene);
    return (
      hasClosed(wayOut ?? pattern, scene.routeNews) || (!!wayOut && isFinalWaiting(wayOut, scene))
    );
  });
}

/** Going back along the route, one bus's estimates only get sooner. A later one is another bus. */
function hasBusBehind(due: Instant, scene: Scene): boolean {
  return scene.shared.some(({ pattern, call }) => {
    const wayOut = wayOutBefore(pattern, scene)?.calls ?? [];
    let soonest = due;
    for (const earlier of [...wayOut, ...pattern.calls.slice(0, call.order)].reverse()) {
      for (const bus of scene.routeNews.get(earlier)!.buses) {
        if (bus.due > soonest + SLACK) return true;
        soonest = Math.min(soonest, bus.due);
      }
    }
    return false;
  });
}

/** By the feed's flag or, as most feeds have none, by the timetable and the stops behind. */
export function isLast(bus: ExpectedBus, scene: Scene): boolean {
  // The flag is for one sub-route, and another may have a bus yet to set out.
  if (bus.last && scene.news.reports.every(({ state }) => state !== 'notDeparted')) return true;
  const isFinal = noMoreToSetOut(scene) || fitsFinal(scene.outlook, bus.due);
  return isFinal && !hasBusBehind(bus.due, scene);
}
