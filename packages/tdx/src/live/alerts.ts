import type { Region, ServiceAlert } from '@lailo/transit';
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

/** What bus and rail alerts have in common. */
export const alertFields = z.object({
  AlertID: lenient(z.string()),
  Title: z.string().trim(),
  Description: lenient(z.string().trim()),
  AlertURL: lenient(z.url({ protocol: /^https?$/ })),
});

export function toAlert(row: z.output<typeof alertFields>): ServiceAlert {
  const { AlertID, Title: title, Description: description = '', AlertURL: url } = row;
  return { id: AlertID ?? title, title, description, url };
}

const alertSchema = alertFields
  .extend({
    Status: lenient(z.number()),
    StartTime: lenient(instantSchema),
    EndTime: lenient(instantSchema),
    Scope: z.preprocess((scope) => scope ?? {}, scopeSchema),
  })
  .transform(({ Scope, ...row }): AlertReport => ({
    alert: toAlert(row),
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
