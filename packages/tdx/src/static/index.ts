export type { BusRoute } from './bus-routes.ts';
export type { BusSchedule } from './bus-schedules.ts';
export type { BusShape, StopSequence } from './bus-stops.ts';
export { BUS_DATASETS } from './bus.ts';
export { STATIC_DATASETS } from './catalogue.ts';
export {
  METRO_DATASETS,
  METRO_FEEDS,
  type MetroDeparture,
  type MetroFeed,
  type MetroFrequency,
  type MetroHop,
  type StationOrder,
} from './metro.ts';
export { RAIL_STATION_DATASETS, TRAIN_NUMBER_DATASETS } from './rail.ts';
export { EVERY_DAY } from './service.ts';
