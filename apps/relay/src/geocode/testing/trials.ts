import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { scatter } from '@lailo/dev/simulator/scatter.ts';
import { countyFilesOf } from '@lailo/dev/stack/addresses.ts';
import type { LatLon } from '@lailo/transit';
import { retype, type Pick, type Postal } from './retyping.ts';

export interface Trial extends LatLon {
  /** Its city and district. */
  area: string;
  withArea: string;
  withoutArea: string;
}

const AREA = /^(..[縣市])(.{1,3}?[區鄉鎮市])(\D*)/;
const read = (file: string): string => gunzipSync(readFileSync(file)).toString();

function postalList(snapshotDir: string): Map<string, Postal> {
  const towns = new Map<string, Postal>();
  for (const city of JSON.parse(read(join(snapshotDir, 'geo/road-names-zh-en.json.gz')))) {
    for (const { AreaName, AreaEngName, ZipCode, RoadList } of city.AreaList) {
      const roads = new Map<string, string>();
      for (const road of RoadList) roads.set(road.RoadName.normalize('NFKC'), road.RoadEngName);
      const english = `${AreaEngName}, ${city.CityEngName}`;
      towns.set(city.CityName + AreaName, { postcode: ZipCode, english, roads });
    }
  }
  return towns;
}

/** Rows drawn evenly from the snapshot's registers, the same ones each time, and retyped. */
export function drawTrials(snapshotDir: string, count: number): Trial[] {
  const postal = postalList(snapshotDir);
  const lines = countyFilesOf(snapshotDir).flatMap((file) =>
    read(file).trim().split('\n').slice(1),
  );
  let turn = 0;
  const pick: Pick = (...options) => options[scatter(`choice ${turn++}`, options.length)]!;

  return Array.from({ length: count }, (_, index) => {
    const cells = lines[scatter(`row ${index}`, lines.length)]!.split(',');
    const [whole = '', , , , neighbourhood = '', road = '', section = ''] = cells;
    const [, city = '', town = '', village = ''] = AREA.exec(whole) ?? [];
    const [listed = '', lon, lat] = cells.slice(-3);
    const number = listed.replace(/(號(之\d+)?).*/, '$1');
    const branches = cells.slice(7, 11).filter(Boolean);
    const row = { city, town, village, neighbourhood, road, section, branches, number };
    const area = city + town;
    return {
      area,
      lat: Number(lat),
      lon: Number(lon),
      withArea: retype(row, postal.get(area), true, pick),
      withoutArea: retype(row, postal.get(area), false, pick),
    };
  });
}
