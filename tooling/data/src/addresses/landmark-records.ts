import { nameKey, whereaboutsOf, type Landmark } from '@lailo/transit/addresses';
import { z } from 'zod';
import { positionOf } from './coordinates.ts';

export interface LandmarkRecord {
  name: string;
  /** Texts that may start with its city and town. */
  places: string[];
  x: number;
  y: number;
}

const words = z.string().catch('');
const degrees = z.number().catch(NaN);

const featureSchema = z
  .object({
    properties: z.object({
      name: words,
      school_name: words,
      city: words,
      county: words,
      district: words,
      address: words,
    }),
    geometry: z.object({ coordinates: z.array(degrees) }).catch({ coordinates: [] }),
  })
  .transform(({ properties, geometry }): LandmarkRecord => {
    const { name, school_name, city, county, district, address } = properties;
    const [x = NaN, y = NaN] = geometry.coordinates;
    return { name: name || school_name, places: [(city || county) + district, address], x, y };
  });

const attractionSchema = z
  .object({
    AttractionName: words,
    PositionLon: degrees,
    PositionLat: degrees,
    PostalAddress: z.object({ City: words, Town: words }).catch({ City: '', Town: '' }),
  })
  .transform(({ AttractionName, PostalAddress, PositionLon, PositionLat }): LandmarkRecord => ({
    name: AttractionName,
    places: [PostalAddress.City + PostalAddress.Town],
    x: PositionLon,
    y: PositionLat,
  }));

/** GeoJSON points, or the Tourism Administration's list of attractions. */
export const landmarkFileSchema = z
  .object({ features: z.array(featureSchema), Attractions: z.array(attractionSchema) })
  .partial()
  .transform(({ features, Attractions }) => features ?? Attractions ?? []);

/** The landmark, or what is wrong with its record. */
export function readLandmarkRecord({ places, x, y, ...record }: LandmarkRecord): Landmark | string {
  const name = record.name.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const key = nameKey(name);
  if (!key) return 'it has no name';
  const told = places.map(whereaboutsOf);
  const where = told.find(({ town }) => town) ?? told.find(({ city }) => city);
  const { city = null, town = null } = where ?? {};
  const position = positionOf(x, y, city);
  return position ? { key, name, city, town, ...position } : `${name} has no point in Taiwan`;
}
