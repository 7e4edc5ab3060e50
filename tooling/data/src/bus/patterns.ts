import type { BusRoute, BusShape, StopSequence } from '@lailo/tdx/static';
import type { Region } from '@lailo/transit';
import type { CallDraft, PatternDraft } from '../drafts.ts';
import { simplifyLine, traceCourse } from '../geometry/course.ts';
import { nationalId, type BusFeed } from './feed.ts';

/** These flag ordinary stops in mid-route as alight-only. */
const UNRELIABLE_BOARDING: readonly Region[] = ['Taipei', 'NewTaipei'];

function callsOf({ stops }: StopSequence, { region, headings }: BusFeed): CallDraft[] {
  return stops.map(({ id, name, lat, lon, city, signId, sequence, boarding }) => ({
    sequence,
    boarding: UNRELIABLE_BOARDING.includes(region) ? 'both' : boarding,
    pole: {
      id,
      name,
      lat,
      lon,
      city,
      signId: signId && nationalId(region, signId),
      heading: headings.get(id) ?? null,
    },
  }));
}

/** Its own shape is the likeliest, then the route's for its direction, then any other. */
function likelihood(shape: BusShape, { subRouteId, direction }: StopSequence): number {
  if ((shape.direction ?? direction) !== direction) return 0;
  if (shape.subRouteId === subRouteId) return 3;
  return shape.subRouteId === null ? 2 : 1;
}

/** A pattern, as yet without trips, for each of the route's stop lists that can be ridden. */
export function draftPatterns(
  route: BusRoute,
  feed: BusFeed,
): Omit<PatternDraft, 'headsign' | 'runSeconds'>[] {
  const sequences = feed.sequences.get(route.id)?.filter(({ stops }) => stops.length > 1) ?? [];
  const shapes = (feed.shapes.get(route.id) ?? []).map((shape) => ({
    ...shape,
    line: simplifyLine(shape.points),
  }));

  return sequences.map((sequence) => {
    const { subRouteId, direction, name, operators, stops } = sequence;
    const subRoute = route.subRoutes.find(
      (each) => each.subRouteId === subRouteId && each.direction === direction,
    );
    const operatorIds = [
      operators.map(({ id }) => id),
      subRoute?.operatorIds,
      route.operators.map(({ id }) => id),
    ].find((ids) => ids?.length);
    const lines = shapes
      .toSorted((a, b) => likelihood(b, sequence) - likelihood(a, sequence))
      .map((shape) => shape.line);
    return {
      id: feed.nextPatternId(subRouteId, direction),
      subRouteId,
      direction,
      name,
      description: subRoute?.description ?? null,
      operatorIds: [...new Set(operatorIds)].map((id) => nationalId(feed.region, id)),
      calls: callsOf(sequence, feed),
      course: traceCourse(stops, lines),
      hours: subRoute?.hours ?? [],
      trips: [],
      bands: [],
    };
  });
}
