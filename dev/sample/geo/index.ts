import type { LatLon } from '@lailo/transit';
import { z } from 'zod';
import { linesOf, nameSchema, readName, readPoint, readYaml, wordsOf } from '../notation.ts';
import type { SampleFiles } from '../part.ts';
import { cellAround } from './cells.ts';

const townsSchema = z.string().transform((text) =>
  linesOf(text).map((line) => {
    const [code, name = '', seats = ''] = line.split('; ');
    return { code, name: readName(name), seats: wordsOf(seats).map(readPoint) };
  }),
);
const countiesSchema = z.array(
  z.strictObject({ id: z.string(), code: z.string(), name: nameSchema, towns: townsSchema }),
);

/** Rough boundaries as TopoJSON: every spot belongs to the town with the nearest seat. */
export function boundaryFiles(): SampleFiles {
  const entries = readYaml(new URL('counties.yaml', import.meta.url), countiesSchema);
  const allSeats = entries.flatMap(({ towns }) => towns).flatMap(({ seats }) => seats);
  const arcs = allSeats.map((seat) => {
    const ring = cellAround(seat, allSeats).map(({ lat, lon }) => [lon, lat]);
    return [...ring, ring[0]];
  });
  const area = (seats: LatLon[], properties: object): object => ({
    type: 'MultiPolygon',
    arcs: seats.map((seat) => [[allSeats.indexOf(seat)]]),
    properties,
  });

  const counties = { type: 'GeometryCollection', geometries: [] as object[] };
  const towns = { type: 'GeometryCollection', geometries: [] as object[] };
  for (const entry of entries) {
    const county = {
      countyId: entry.id,
      countyCode: entry.code,
      countyName: entry.name.Zh_tw,
      countyEng: entry.name.En,
    };
    const countySeats = entry.towns.flatMap(({ seats }) => seats);
    counties.geometries.push(area(countySeats, county));
    for (const { code, name, seats } of entry.towns) {
      const town = { townCode: code, townName: name.Zh_tw, townEng: name.En };
      towns.geometries.push(area(seats, { ...county, ...town }));
    }
  }
  return {
    'geo/boundaries.topo.json.gz': { type: 'Topology', arcs, objects: { counties, towns } },
  };
}
