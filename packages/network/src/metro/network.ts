import { metroNetworkOf, type MetroNetwork } from '@lailo/transit/metro';
import { JSON_LIST, oncePerBundle } from '../driver.ts';
import { patternsWhere } from '../patterns.ts';
import { routesWhere } from '../routes.ts';

/** Every line and station of the five systems. */
export const metroNetwork = oncePerBundle(async (bundle): Promise<MetroNetwork> => {
  const routes = await routesWhere(bundle, "mode = 'metro'");
  const keys = JSON.stringify([...routes.keys()]);
  const patterns = await patternsWhere(bundle, `route_key IN ${JSON_LIST}`, [keys]);
  const express = await bundle.all<{ id: string }>(
    'SELECT DISTINCT pole_id AS id FROM metro_trains WHERE express',
  );
  const expressIds = express.map(({ id }) => id);
  return metroNetworkOf(routes.values(), patterns, expressIds);
});
