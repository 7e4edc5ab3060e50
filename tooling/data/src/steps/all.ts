import { writeBarriers } from './barriers.ts';
import { writeMetroMaps } from './metro-maps.ts';
import { writeMetroTrains } from './metro-trains.ts';
import { writeHolidays, writeOperators, writePlaces, writeVersion } from './reference.ts';
import { writeRoutes } from './routes.ts';
import { writeSchedules } from './schedules.ts';
import { writeSearchTerms } from './search.ts';
import { writeStations } from './stations.ts';
import type { Step } from './step.ts';
import { writeStops } from './stops.ts';
import { writeTrainNumbers } from './train-numbers.ts';

/** In order: a step may read what those before it wrote. */
export const STEPS: readonly Step[] = [
  writeVersion,
  writeHolidays,
  writePlaces,
  writeOperators,
  writeStops,
  writeStations,
  writeTrainNumbers,
  writeRoutes,
  writeSchedules,
  writeMetroTrains,
  writeMetroMaps,
  writeBarriers,
  writeSearchTerms,
];
