import type { RailKind } from '@lailo/transit';
import type { RailNotice } from '@lailo/transit/rail';
import { z } from 'zod';
import { alertFields, toAlert } from '../live/alerts.ts';
import { instantSchema, lenient } from '../live/fields.ts';
import type { TdxQuery } from '../rows.ts';
import { stationId } from './fields.ts';

const PATHS = { tra: '/v3/Rail/TRA/Alert', thsr: '/v2/Rail/THSR/AlertInfo' };
/** TRA's status is a number, and THSR's a mark that is blank when all is well. */
const ALL_NORMAL: unknown[] = [1, '', undefined];
const MINOR = 3;

const notice = alertFields
  .extend({
    Status: lenient(z.union([z.number(), z.string().trim()])),
    Level: lenient(z.number()),
    // A time that isn't set can come as the year 1.
    EndTime: lenient(instantSchema.refine((instant) => instant > 0)),
    Scope: lenient(z.object({ Stations: z.array(z.object({ StationID: stationId })) })),
  })
  .transform((row): RailNotice => {
    const level = row.Level === MINOR ? 'minor' : 'major';
    return {
      alert: toAlert(row),
      severity: ALL_NORMAL.includes(row.Status) ? 'normal' : level,
      stationIds: row.Scope?.Stations.map((station) => station.StationID) ?? [],
      until: row.EndTime ?? Infinity,
    };
  });

export function noticesQuery(kind: RailKind): TdxQuery<RailNotice> {
  return { path: PATHS[kind], row: notice };
}
