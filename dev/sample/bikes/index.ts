import { z } from 'zod';
import { linesOf, positionOf, readPlace, readYaml, wordsOf } from '../notation.ts';
import type { SampleFiles } from '../part.ts';

const BRAND = 'YouBike2.0_';

function stationRecord([uid = '', ...words]: string[]): object {
  const place = readPlace(words);
  return {
    StationUID: uid,
    StationID: uid.slice(3),
    AuthorityID: uid.slice(0, 3),
    StationName: { Zh_tw: BRAND + place.name.Zh_tw, En: BRAND + place.name.En },
    StationPosition: positionOf(place),
    ServiceType: 2,
  };
}

export function bikeFiles(): SampleFiles {
  const file = new URL('stations.yaml', import.meta.url);
  return Object.fromEntries(
    Object.entries(readYaml(file, z.record(z.string(), z.string()))).map(([city, stations]) => [
      `tdx/v2/Bike/Station/City/${city}.json.gz`,
      linesOf(stations).map(wordsOf).map(stationRecord),
    ]),
  );
}
