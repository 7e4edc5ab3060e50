import type { Route } from '@lailo/transit';
import type { Course } from '../network/network.ts';

/** What a rider minds besides the time of arrival, in minutes. */
export interface Taste {
  /** For each minute on foot. */
  walking: number;
  /** For getting on. Infinity rules a course out. */
  boarding(course: Course): number;
  /** How much worse than the best a way can be and still be worth finding. */
  slack: number;
  /** Whether a freeway coach may be taken for a few stops. */
  hopsOnCoaches?: boolean;
}

const BOARDING = 6;
/** A bus whose schedule is a guess may be a long time coming. */
const GUESSWORK = 6;
/** Nobody pays a freeway coach's fare to go where a city bus goes. */
const FREEWAY_FARE = 8;

export const ORDINARY: Taste = {
  walking: 0.8,
  boarding: ({ timing, route }) =>
    BOARDING +
    (timing.source === 'assumed' ? GUESSWORK : 0) +
    (route.road === 'freeway' ? FREEWAY_FARE : 0),
  slack: 10,
};

/** Walking never adds up to a minute here, so it only settles ties and the result is exact. */
export const EARLIEST: Taste = {
  walking: 1 / 1024,
  boarding: () => 0,
  slack: 0,
  hopsOnCoaches: true,
};

export const LITTLE_WALKING: Taste = { ...ORDINARY, walking: 4, slack: 0 };

export function ridingOnly(isLiked: (route: Route) => boolean): Taste {
  return {
    ...ORDINARY,
    boarding: (course) => (isLiked(course.route) ? ORDINARY.boarding(course) : Infinity),
  };
}
