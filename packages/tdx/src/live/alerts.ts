import type { Region } from '@lailo/transit';
import type { AlertReport } from '@lailo/transit/arrivals';
import { z } from 'zod';
import { busPath } from '../request.ts';
import type { TdxQuery } from '../rows.ts';
import { instantSchema, lenient } from './fields.ts';

const ALL_NORMAL = 1;
const WITHOUT_ALERTS: Region[] = ['KinmenCounty', 'LienchiangCounty'];

const chineseName = z.object({ Zh_tw: z.string() }).transform((name) => name.Zh_tw);

function listOf(field: string, text: z.ZodType<string> = z.string()): z.ZodType<string[]> {
  const value = z.object({ [field]: text }).transform((entry) => entry[field]!);
  return z
    .array(value.catch(''))
    .nullish()
    .transform((values) => values ?? []);
}

const scopeSchema = z.object({
  Operators: listOf('OperatorID'),
  Routes: listOf('RouteID'),
  SubRoutes: listOf('SubRouteID'),
  Trips: listOf('RouteID'),
  Stops: listOf('StopID'),
  Stations: listOf('StationName', chineseName),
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
