import type { Region } from '@lailo/transit';
import type { z } from 'zod';
import { busOperator, busRoute } from './bus-routes.ts';
import { busSchedule } from './bus-schedules.ts';
import { busShape, stopHeading, stopSequence } from './bus-stops.ts';
import { dataset, type Dataset } from './dataset.ts';

function perRegion<Row>(resource: string, record: z.ZodType<Row>) {
  return (region: Region): Dataset<Row> =>
    dataset(`/v2/Bus/${resource}/${region === 'InterCity' ? region : `City/${region}`}`, record);
}

export const BUS_DATASETS = {
  routes: perRegion('Route', busRoute),
  sequences: perRegion('StopOfRoute', stopSequence),
  headings: perRegion('Stop', stopHeading),
  shapes: perRegion('Shape', busShape),
  schedules: perRegion('Schedule', busSchedule),
  operators: perRegion('Operator', busOperator),
};
