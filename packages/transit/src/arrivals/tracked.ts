import type { ComingBus } from '../live.ts';
import { SECOND, toTaipeiIso, type Instant } from '../time.ts';
import type { ExpectedBus } from './call-news.ts';
import { isLast } from './last-bus.ts';
import type { Arrival, Scene } from './scene.ts';

export function countingFrom(start: Instant, { due, plate, patternId }: ExpectedBus): ComingBus {
  return { seconds: Math.round((due - start) / SECOND), plate, patternId };
}

/** The soonest bus on the road and the one after it. Undefined if none is heading here. */
export function trackedArrival(scene: Scene): Arrival | undefined {
  const [bus, following] = scene.news.buses.filter(({ tracked }) => tracked);
  if (!bus) return undefined;
  return {
    status: !following && isLast(bus, scene) ? 'lastBus' : 'normal',
    updatedAt: toTaipeiIso(bus.reportedAt),
    ...countingFrom(bus.reportedAt, bus),
    following: following && countingFrom(bus.reportedAt, following),
  };
}
