import { DEGREE_SCALE } from '@lailo/network';
import { inserter, nameColumns, type Step } from './step.ts';

export const writeStops: Step = ({ network, database }) => {
  const insertSite = inserter(database, 'sites');
  const insertStop = inserter(database, 'stops');
  const insertPole = inserter(database, 'poles');
  for (const { kind, name, stops } of network.sites) {
    const siteKey = insertSite({ kind, ...nameColumns(name) });
    for (const stop of stops) {
      const { city, townId } = network.atlas.locate(stop);
      const stopKey = insertStop({
        id: stop.id,
        site_key: siteKey,
        lat: Math.round(stop.lat * DEGREE_SCALE),
        lon: Math.round(stop.lon * DEGREE_SCALE),
        heading: stop.heading,
        city,
        town_id: townId,
      });
      for (const id of stop.poleIds) insertPole({ id, stop_key: stopKey });
    }
  }
};
