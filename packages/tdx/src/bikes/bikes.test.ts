import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { readRows } from '../rows.ts';
import { bikeReportsQuery, bikeSitesQuery, joinBikeStations } from './index.ts';

const SITE = {
  StationUID: 'TPE1',
  StationName: { Zh_tw: 'YouBike2.0_東海大學_圖書館', En: 'YouBike2.0_Library' },
  StationPosition: { PositionLat: 25.02, PositionLon: 121.54 },
};
const REPORT = {
  StationUID: 'TPE1',
  ServiceStatus: 1,
  AvailableRentBikes: 5,
  AvailableReturnBikes: 22,
  AvailableRentBikesDetail: { GeneralBikes: 3, ElectricBikes: 2 },
  SrcUpdateTime: '2027-01-07T08:00:00+08:00',
  UpdateTime: '2027-01-07T08:01:00+08:00',
};

function stations(sites, reports) {
  return joinBikeStations(
    readRows(sites, bikeSitesQuery('Taipei').row),
    readRows(reports, bikeReportsQuery('Taipei').row),
  );
}

test("a station has its counts, the source's time and no brand in its name", () => {
  expect(stations([SITE], [REPORT])).toEqual([
    {
      id: 'TPE1',
      name: '東海大學_圖書館',
      nameEn: 'Library',
      lat: 25.02,
      lon: 121.54,
      bikes: 5,
      electric: 2,
      docks: 22,
      open: true,
      updatedAt: '2027-01-07T08:00:00+08:00',
    },
  ]);
});

test.each([
  [{ ServiceStatus: 0 }, { open: false }],
  [{ ServiceStatus: 2 }, { open: false }],
  [{ ServiceStatus: undefined }, { open: true }],
  [{ AvailableReturnBikes: -1 }, { docks: 0 }],
  [{ AvailableRentBikesDetail: undefined }, { electric: undefined }],
  [{ SrcUpdateTime: undefined }, { updatedAt: REPORT.UpdateTime }],
])('a report with %o reads as %o', (changes, expected) => {
  expect(stations([SITE], [{ ...REPORT, ...changes }])).toMatchObject([expected]);
});

test('a station without a position, a report or a time is left out', () => {
  const sites = [
    SITE,
    { ...SITE, StationUID: 'nowhere', StationPosition: { PositionLat: 0, PositionLon: 0 } },
    { ...SITE, StationUID: 'silent' },
    { ...SITE, StationUID: 'undated' },
  ];
  const reports = [
    REPORT,
    { ...REPORT, StationUID: 'nowhere' },
    { ...REPORT, StationUID: 'undated', SrcUpdateTime: null, UpdateTime: '' },
  ];
  expect(stations(sites, reports).map(({ id }) => id)).toEqual(['TPE1']);
});

describe.skipIf(!process.env.SNAPSHOT_DIR)('recorded feeds', () => {
  function recorded({ path }) {
    const folder = resolve(import.meta.dirname, '../../../..', process.env.SNAPSHOT_DIR);
    return JSON.parse(gunzipSync(readFileSync(`${folder}/tdx${path}.json.gz`)));
  }

  test.each(['Taipei', 'NewTaipei', 'Taoyuan'])('nearly every station of %s is read', (city) => {
    const sites = recorded(bikeSitesQuery(city));
    const joined = stations(sites, recorded(bikeReportsQuery(city)));
    expect(joined.length / sites.length).toBeGreaterThan(0.97);
  });
});
