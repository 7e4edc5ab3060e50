import type { Course } from '../network/network.ts';

const AT_THE_START = { bus: 0, coach: 0, metro: 2, ferry: 0 };
const AT_A_TRANSFER = { bus: 2, coach: 6, metro: 3, ferry: 2 };

/** Minutes that a rider needs at a stop: to reach a platform, buy a ticket or be a little late. */
export function marginOf({ route }: Course, isFirstRide: boolean): number {
  return (isFirstRide ? AT_THE_START : AT_A_TRANSFER)[route.mode];
}
