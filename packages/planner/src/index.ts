export { MAY_ALIGHT, MAY_BOARD, buildNetwork } from './network/network.ts';
export { Planner, type TripQuery } from './planner.ts';
export { goalAt } from './search/goal.ts';
export { Raptor } from './search/raptor.ts';
export { EARLIEST } from './search/taste.ts';
export { MAX_RIDES } from './search/trail.ts';
export { NO_RUN } from './timetable/lane.ts';
export { timetableOn, type Timetable } from './timetable/timetable.ts';
