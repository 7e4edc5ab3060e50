import type { HeadwayBand, Schedule, Service, ServiceHours, Trip } from '@lailo/transit';
import { oncePerBundle, type Bundle, type SqlValue } from './driver.ts';
import { unpackDeltas, unpackOffsets } from './packing.ts';

const servicesByKey = oncePerBundle(async (bundle) => {
  const rows = await bundle.all<{ key: number; days: string }>('SELECT * FROM services');
  return new Map(rows.map((row) => [row.key, JSON.parse(row.days) as Service]));
});

interface TripGroup extends Omit<Trip, 'departure' | 'offsets'> {
  departures: Uint8Array;
  offsets: Uint8Array;
}

function toTrips({ patternId, operatorId, service, ...packed }: TripGroup): Trip[] {
  const offsets = unpackOffsets(packed.offsets);
  return unpackDeltas(packed.departures).map((departure) => ({
    patternId,
    operatorId,
    service,
    departure,
    offsets,
  }));
}

/** The schedule of the patterns that meet an SQL condition on `patterns` and `routes`. */
export async function scheduleWhere(
  bundle: Bundle,
  condition: string,
  params: SqlValue[] = [],
): Promise<Schedule> {
  const services = await servicesByKey(bundle);

  async function read<Entry>(table: string, columns: string): Promise<Entry[]> {
    const rows = await bundle.all<{ service: number }>(
      `SELECT patterns.id AS patternId, service_key AS service, ${columns}
       FROM ${table} JOIN patterns ON patterns.key = pattern_key
       JOIN routes ON routes.key = patterns.route_key WHERE ${condition}`,
      params,
    );
    return rows.map((row) => ({ ...row, service: services.get(row.service) }) as Entry);
  }

  const [groups, bands, hours] = await Promise.all([
    read<TripGroup>('trips', 'operator_id AS operatorId, departures, offsets'),
    read<HeadwayBand>(
      'headway_bands',
      `operator_id AS operatorId, starts AS start, ends AS "end",
       min_minutes AS minMinutes, max_minutes AS maxMinutes`,
    ),
    read<ServiceHours>('service_hours', 'first_departure AS "first", last_departure AS "last"'),
  ]);
  return { trips: groups.flatMap(toTrips), bands, hours };
}

export function scheduleOfRoute(bundle: Bundle, routeId: string): Promise<Schedule> {
  return scheduleWhere(bundle, 'routes.id = ?', [routeId]);
}
