import { packDeltas, packOffsets } from '@lailo/network';
import { groupBy, uniqueBy, type Service } from '@lailo/transit';
import { inserter, interner, lookUp, type Step } from './step.ts';

export const writeSchedules: Step = ({ network, database }) => {
  const insertTrips = inserter(database, 'trips');
  const insertBand = inserter(database, 'headway_bands');
  const insertHours = inserter(database, 'service_hours');
  const serviceKeyOf = interner(database, 'services', 'days');
  const patternKeyOf = lookUp<number>(database, 'SELECT key FROM patterns WHERE id = ?');

  for (const { id, trips, bands, hours } of network.routes.flatMap((route) => route.patterns)) {
    const patternKey = patternKeyOf(id);
    const keysOf = (service: Service): Record<string, number> => ({
      pattern_key: patternKey,
      service_key: serviceKeyOf(JSON.stringify(service)),
    });

    for (const alike of groupBy(trips, ({ departure, ...rest }) => JSON.stringify(rest)).values()) {
      insertTrips({
        ...keysOf(alike[0].service),
        operator_id: alike[0].operatorId,
        departures: packDeltas(alike.map((trip) => trip.departure).sort((a, b) => a - b)),
        offsets: packOffsets(alike[0].offsets),
      });
    }
    for (const band of uniqueBy(bands, (each) => JSON.stringify(each))) {
      insertBand({
        ...keysOf(band.service),
        operator_id: band.operatorId,
        starts: band.start,
        ends: band.end,
        min_minutes: band.minMinutes,
        max_minutes: band.maxMinutes,
      });
    }
    for (const { service, first, last } of hours) {
      insertHours({ ...keysOf(service), first_departure: first, last_departure: last });
    }
  }
};
