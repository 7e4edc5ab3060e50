import type { Region } from '@lailo/transit';
import type { z } from 'zod';
import { busPath } from '../request.ts';
import type { TdxQuery } from '../rows.ts';
import { busOperator, busRoute } from './bus-routes.ts';
import { busSchedule } from './bus-schedules.ts';
import { busShape, stopHeading, stopSequence } from './bus-stops.ts';

function perRegion<Row>(resource: string, row: z.ZodType<Row>) {
  return (region: Region): TdxQuery<Row> => ({ path: busPath(resource, region), row });
}

export const BUS_DATASETS = {
  routes: perRegion('Route', busRoute),
  sequences: perRegion('StopOfRoute', stopSequence),
  headings: perRegion('Stop', stopHeading),
  shapes: perRegion('Shape', busShape),
  schedules: perRegion('Schedule', busSchedule),
  operators: perRegion('Operator', busOperator),
};
