import { CITY_CODES, type LatLon, type Town } from '@lailo/transit';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { z } from 'zod';
import { CITIES } from './cities.ts';

export type TownOutlines = FeatureCollection<Polygon | MultiPolygon, Town>;

const cityOfCounty = z
  .string()
  .transform((code) => CITY_CODES.find((city) => CITIES[city].countyCode === code))
  .pipe(z.enum(CITY_CODES, 'Unknown county'));

const town = z
  .object({
    townCode: z.coerce.number().int(),
    townName: z.string(),
    townEng: z.string(),
    countyCode: cityOfCounty,
  })
  .transform((row): Town => ({
    id: row.townCode,
    city: row.countyCode,
    name: { zh: row.townName, en: row.townEng },
  }));

/** Reads the `towns` layer of a TopoJSON file. */
export function parseBoundaries(json: string): TownOutlines {
  const topology = JSON.parse(json) as Topology<{ towns: GeometryCollection }>;
  if (!topology?.objects?.towns?.geometries?.length) throw new Error('it has no towns');
  const { features } = feature(topology, topology.objects.towns);
  return {
    type: 'FeatureCollection',
    features: features.map(({ geometry, properties }) => ({
      type: 'Feature',
      geometry: geometry as Polygon | MultiPolygon,
      properties: town.parse(properties),
    })),
  };
}

export function ringsOf({ features }: TownOutlines): LatLon[][] {
  return features
    .flatMap(({ geometry: { type, coordinates } }) =>
      type === 'Polygon' ? coordinates : coordinates.flat(),
    )
    .map((ring) => ring.map(([lon = 0, lat = 0]) => ({ lat, lon })));
}
