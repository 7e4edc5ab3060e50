import type { ComingBus } from '../live.ts';
import { SECOND, toTaipeiIso, type Instant } from '../time.ts';
import type { ExpectedBus } from './call-news.ts';
import { allHaveSetOut, hasBusBehind } from './neighbours.ts';
import { fitsFinal } from './outlook.ts';
import type { Arrival, Scene } from './scene.ts';

export function countingFrom(start: Instant, { due, plate, patternId }: ExpectedBus): ComingBus {
  return { seconds: Math.round((due - start) / SECOND), plate, patternId };
}

function isLast(bus: ExpectedBus, { shared, news, routeNews, outlook }: Scene): boolean {
  // The flag is for one sub-route, and another may have a bus yet to set out.
  if (bus.last && news.reports.every(({ state }) => state !== 'notDeparted')) return true;
  const noneToSetOut = allHaveSetOut(shared, routeNews) || fitsFinal(outlook, bus.due);
  return noneToSetOut && !hasBusBehind(shared, routeNews, bus.due);
}

/** The soonest bus on the road and the one after it. Undefined if none is heading here. */
export function trackedArrival(scene: Scene): Arrival | undefined {
  const [bus, following] = scene.news.buses.filter(({ tracked }) => tracked);
  if (!bus) return undefined;
  return {
    ...countingFrom(bus.reportedAt, bus),
    status: !following && isLast(bus, scene) ? 'lastBus' : 'normal',
    updatedAt: toTaipeiIso(bus.reportedAt),
    following: following && countingFrom(bus.reportedAt, following),
  };
}
