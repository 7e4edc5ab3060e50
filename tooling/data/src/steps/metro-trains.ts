import { packDeltas } from '@lailo/network';
import { METRO_FEEDS } from '@lailo/tdx/static';
import { draftTrains } from '../metro/trains.ts';
import { inserter, nameColumns, type Step } from './step.ts';

export const writeMetroTrains: Step = ({ snapshot, network, database }) => {
  const insert = inserter(database, 'metro_trains');
  const patterns = network.routes.flatMap((route) => (route.line ? route.patterns : []));
  for (const trains of METRO_FEEDS.flatMap((feed) => draftTrains(snapshot, feed, patterns))) {
    insert({
      pole_id: trains.poleId,
      pattern_id: trains.pattern.id,
      ...nameColumns(trains.headsign, 'headsign'),
      express: Number(trains.express),
      days: JSON.stringify(trains.service),
      first_departure: trains.departures[0]!,
      last_departure: trains.departures.at(-1)!,
      departures: trains.timetabled ? packDeltas(trains.departures) : null,
    });
  }
};
