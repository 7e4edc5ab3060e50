import type { Region } from '@lailo/transit';
import type { AlertReport } from '@lailo/transit/arrivals';
import { z } from 'zod';
import { busPath } from '../request.ts';
import type { TdxQuery } from '../rows.ts';
import { instantSchema, lenient } from './fields.ts';

const ALL_NORMAL = 1;
const WITHOUT_ALERTS: Region[] = ['KinmenCounty', 'LienchiangCounty'];

function idsOf(field: string): z.ZodType<string[]> {
  const id = z.object({ [field]: z.string() }).transform((entry) => entry[field]!);
  return z
    .array(id.catch(''))
    .nullish()
    .transform((ids) => ids ?? []);
}

const scopeSchema = z.object({
  Operators: idsOf('OperatorID'),
  Routes: idsOf('RouteID'),
  SubRoutes: idsOf('SubRouteID'),
  Trips: idsOf('RouteID'),
  Stops: idsOf('StopID'),
  Stations: idsOf('StationID'),
});

const alertSchema = z
  .object({
    AlertID: lenient(z.string()),
    Title: z.string().trim(),
    Description: lenient(z.string().trim()),
    Status: lenient(z.number()),
    AlertURL: lenient(z.url({ protocol: /^https?$/ })),
    StartTime: lenient(instantSchema),
    EndTime: lenient(instantSchema),
    Scope: z.preprocess((scope) => scope ?? {}, scopeSchema),
  })
  .transform(({ Scope, ...row }): AlertReport => ({
    alert: {
      id: row.AlertID ?? row.Title,
      title: row.Title,
      description: row.Description ?? '',
      url: row.AlertURL,
    },
    disrupts: row.Status !== ALL_NORMAL,
    from: row.StartTime ?? -Infinity,
    to: row.EndTime ?? Infinity,
    scope: {
      routes: [...Scope.Routes, ...Scope.Trips],
      subRoutes: Scope.SubRoutes,
      stops: Scope.Stops,
      stations: Scope.Stations,
      operators: Scope.Operators,
    },
  }));

/** Undefined for a region that publishes none. */
export function alertsQuery(region: Region): TdxQuery<AlertReport> | undefined {
  if (WITHOUT_ALERTS.includes(region)) return undefined;
  const path = region === 'Tainan' ? '/v3/Bus/Alert/City/Tainan' : busPath('Alert', region);
  return { path, row: alertSchema };
}
