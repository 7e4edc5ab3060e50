import { REGIONS, type LocalDate } from '@lailo/transit';
import { busPath } from '../../simulator/bus/regions.ts';
import { wktPoints } from '../notation.ts';
import type { SampleFiles } from '../part.ts';
import { fareRecords } from './fares.ts';
import { patternsOf } from './patterns.ts';
import { Poles } from './poles.ts';
import { readRegion } from './region-file.ts';
import { alertRecords, operatorRecord, routeRecord, stopListRecords } from './route-records.ts';
import { scheduleRecords } from './schedules.ts';

export function busFiles(holidays: LocalDate[]): SampleFiles {
  const poles = new Poles();
  const files: SampleFiles = {};
  for (const file of REGIONS.map(readRegion)) {
    const routes = file.routes.map((route) => patternsOf(route, file, poles));
    const patterns = routes.flat();
    const resources = {
      Operator: Object.keys(file.operators).map((id) => operatorRecord(id, file)),
      Route: routes.map((route) => routeRecord(route, file)),
      StopOfRoute: patterns.flatMap((pattern) => stopListRecords(pattern, file)),
      Shape: patterns.map(({ keys, shape }) => ({
        ...keys,
        Geometry: `LINESTRING ${wktPoints(shape)}`,
      })),
      Schedule: patterns.flatMap((pattern) => scheduleRecords(pattern, holidays)),
      RouteFare: patterns.flatMap(fareRecords),
      Alert: file.routes.flatMap(alertRecords),
    };
    for (const [resource, records] of Object.entries(resources)) {
      if (records.length > 0) files[`tdx${busPath(resource, file.region)}.json.gz`] = records;
    }
  }
  return files;
}
