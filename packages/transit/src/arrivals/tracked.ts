import type { ComingBus } from '../live.ts';
import { SECOND, toTaipeiIso, type Instant } from '../time.ts';
import type { ExpectedBus } from './call-news.ts';
import { hasBusBehind } from './neighbours.ts';
import { fitsFinal } from './outlook.ts';
import type { Arrival, Scene } from './scene.ts';

export function countingFrom(start: Instant, { due, plate, patternId }: ExpectedBus): ComingBus {
  return { seconds: Math.round((due - start) / SECOND), plate, patternId };
}

/** The soonest bus on the road and the one after it. Undefined if none is heading here. */
export function trackedArrival({ shared, news, routeNews, outlook }: Scene): Arrival | undefined {
  const [bus, following] = news.buses.filter(({ tracked }) => tracked);
  if (!bus) return undefined;
  const last =
    !following &&
    (bus.last || (fitsFinal(outlook, bus.due) && !hasBusBehind(shared, routeNews, bus.due)));
  return {
    ...countingFrom(bus.reportedAt, bus),
    status: last ? 'lastBus' : 'normal',
    updatedAt: toTaipeiIso(bus.reportedAt),
    following: following && countingFrom(bus.reportedAt, following),
  };
}
