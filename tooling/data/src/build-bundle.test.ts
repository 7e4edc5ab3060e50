import { readFileSync, readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { allHolidays, allStations, bundleInfo, findRoute, findStop } from '@lailo/network';
import { expect, test } from 'vitest';
import { buildBundle } from './build-bundle.ts';
import { build, busFiles, writeFiles } from './testing/build.ts';
import { calendarWith } from './testing/calendar.ts';
import { position, sequence, stop, street } from './testing/records.ts';
import { townTopology } from './testing/topology.ts';

const oneRoute = busFiles('Taipei', {
  StopOfRoute: [sequence('TPE1', street('TPE'), { UpdateTime: '2026-10-24T09:36:32+08:00' })],
});
const ROUTES_FILE = 'tdx/v2/Bus/Route/City/Tainan.json.gz';

test.each([
  ['cut short', ROUTES_FILE, gzipSync('[{"RouteUID":"TNN1"}]').subarray(0, 20)],
  ['not gzip', ROUTES_FILE, '<html>'],
  ['not JSON', ROUTES_FILE, gzipSync('[{')],
  ['not a list', ROUTES_FILE, { Message: 'API rate limit exceeded' }],
  ['another dataset', ROUTES_FILE, [{ PlateNumb: 'KKA-0271' }]],
  ['without towns', 'geo/boundaries.topo.json.gz', { type: 'Topology', objects: {} }],
  ['in Big5', 'calendar/2027.csv', Buffer.from([0xa6, 0xe8, 0xa4, 0xb8])],
  ['with other columns', 'calendar/2027.csv', 'Subject,Start Date\n元旦,2027/1/1'],
  ['with a wrong type', 'snapshot.json', '{ "version": 3 }'],
])('a file that is %s is named, and the previous bundle stays', async (_, file, content) => {
  const { snapshotDir, outFile } = await build(oneRoute);
  const previous = readFileSync(outFile);
  writeFiles(snapshotDir, { [file]: content });

  await expect(buildBundle({ snapshotDir, outFile })).rejects.toThrow(`${file} is damaged`);
  expect(readFileSync(outFile).equals(previous)).toBe(true);
  expect(readdirSync(dirname(outFile))).toEqual(['network.db']);
});

test('an empty snapshot makes no bundle', async () => {
  await expect(build(busFiles('Taipei', { StopOfRoute: [] }))).rejects.toThrow('data:fetch');
});

test('a bad record is reported and the rest are kept', async () => {
  const { bundle, report } = await build(
    busFiles('Taipei', { StopOfRoute: [null, sequence('TPE1', street('TPE'))] }),
  );
  expect(await findRoute(bundle, 'TPE1')).toMatchObject({ region: 'Taipei', mode: 'bus' });
  expect(report.notes).toContain(
    'tdx/v2/Bus/StopOfRoute/City/Taipei.json.gz: unreadable records: 1',
  );
  expect(report.coverage).toMatchObject({ Taipei: { routes: 1 }, Tainan: { routes: 0 } });
});

test("the version is the data's own date unless the snapshot states one", async () => {
  const stated = { source: 'sample', version: '2027-01-01' };
  const plain = await build(oneRoute);
  const labelled = await build(oneRoute, { 'snapshot.json': JSON.stringify(stated) });
  expect(await bundleInfo(plain.bundle)).toMatchObject({ source: 'tdx', version: '2026-10-24' });
  expect(await bundleInfo(labelled.bundle)).toMatchObject(stated);
});

test('holidays are the named days off, and not weekends or working Saturdays', async () => {
  const rows = [
    '20270101,五,2,開國紀念日',
    '20270102,六,2,',
    '20270109,六,0,補行上班',
    '20270209,二,2,補假',
  ];
  const { bundle } = await build(oneRoute, {
    'calendar/2027.csv': `\ufeff${calendarWith(...rows)}`,
  });
  expect([...(await allHolidays(bundle))]).toEqual(['2027-01-01', '2027-02-09']);
});

test('a stop gets the town that it is in or just off, else only its city', async () => {
  const stops = [...street('TPE'), stop('TPE9', '遠方', 9000, 0, { LocationCityCode: 'NWT' })];
  const town = { townCode: '63000070', townName: '萬華區', townEng: 'Wanhua', countyCode: '63000' };
  const { bundle } = await build(busFiles('Taipei', { StopOfRoute: [sequence('TPE1', stops)] }), {
    'geo/boundaries.topo.json.gz': townTopology(town),
  });
  expect(await findStop(bundle, 'TPE1')).toMatchObject({ city: 'Taipei', townId: 63000070 });
  expect(await findStop(bundle, 'TPE3')).toMatchObject({ city: 'Taipei', townId: 63000070 });
  expect(await findStop(bundle, 'TPE9')).toMatchObject({ city: 'NewTaipei', townId: null });
});

test('rail keeps the stations where passengers board, though the operators share ids', async () => {
  const station = (StationID, Zh_tw, StationClass) => ({
    StationID,
    StationClass,
    StationName: { Zh_tw },
    StationPosition: position(0),
  });
  const { bundle } = await build(oneRoute, {
    'tdx/v2/Rail/THSR/Station.json.gz': [station('1000', '台北')],
    'tdx/v3/Rail/TRA/Station.json.gz': {
      Stations: [
        station('1000', '臺北', '0'),
        station('1001', '臺北-環島', '4'),
        station('1075', '鳳鳴'),
        station('1998', '樹林調車場', 'B'),
      ],
    },
  });
  const stations = (await allStations(bundle)).map(
    ({ kind, id, grade }) => `${kind} ${id} ${grade}`,
  );
  expect(stations).toEqual(['thsr 1000 0', 'tra 1000 0', 'tra 1075 5']);
});
