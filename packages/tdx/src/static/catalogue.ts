import { CITY_CODES, REGIONS } from '@lailo/transit';
import { z } from 'zod';
import type { TdxQuery } from '../rows.ts';
import { BUS_DATASETS } from './bus.ts';
import { METRO_DATASETS, METRO_FEEDS } from './metro.ts';
import { RAIL_STATION_DATASETS, TRAIN_NUMBER_DATASETS } from './rail.ts';

/** All that a snapshot holds. TDX rejects, free of charge, those that a city or system lacks. */
export const STATIC_DATASETS: readonly TdxQuery<unknown>[] = [
  ...REGIONS.flatMap((region) => Object.values(BUS_DATASETS).map((of) => of(region))),
  ...METRO_FEEDS.flatMap((feed) => Object.values(METRO_DATASETS).map((of) => of(feed))),
  ...Object.values(RAIL_STATION_DATASETS),
  ...Object.values(TRAIN_NUMBER_DATASETS),
  // The bundle has no bike stations. The simulator serves these.
  ...CITY_CODES.map((city) => ({ path: `/v2/Bike/Station/City/${city}`, row: z.object({}) })),
];
