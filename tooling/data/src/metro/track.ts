import type { LatLon } from '@lailo/transit';
import type { Course } from '../drafts.ts';
import { traceCourse } from '../geometry/course.ts';
import type { Point } from '../geometry/plane.ts';

/** A line's track comes as loose pieces in any order, so each hop finds its own. */
export function traceTrack(stations: readonly LatLon[], pieces: readonly Point[][]): Course {
  const hops = stations.slice(1).map((station, index) => {
    const ends = [stations[index]!, station];
    return { ends, ...traceCourse(ends, pieces) };
  });
  return {
    ...traceCourse(stations, []),
    shape: hops.some((hop) => hop.shape) ? hops.flatMap((hop) => hop.shape ?? hop.ends) : null,
  };
}
