import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { prepareNetwork } from '@lailo/dev/stack/network.ts';
import { nationalSnapshotDir } from '@lailo/dev/stack/paths.ts';
import { calendarDay, MINUTES_PER_DAY, parseClock } from '@lailo/transit';
import {
  longerRunOf,
  nearestPlatform,
  platformsOf,
  sectionsOf,
  trainDayKinds,
  trainsOn,
} from '@lailo/transit/metro';
import { describe, expect, test } from 'vitest';
import { openBundleFile } from '../node/index.ts';
import { findMetroStation, metroNetwork, systemsWithOfficialMap } from './index.ts';

const { bundlePath, snapshotDir } = await prepareNetwork(nationalSnapshotDir);
const bundle = openBundleFile(bundlePath);
const network = await metroNetwork(bundle);
const THURSDAY = calendarDay('2027-01-07', new Set());
const codes = (platforms) => platforms.map(({ code }) => code);

async function trainsFrom(id) {
  const { trains } = await findMetroStation(bundle, id);
  return trains.filter(({ platformId }) => platformId === id);
}

test('any platform finds its whole station, and a bus stop finds none', async () => {
  expect(codes((await findMetroStation(bundle, 'TYMC-A1')).platforms)).toEqual([
    'A1',
    'BL12',
    'R10',
  ]);
  expect(await findMetroStation(bundle, 'TPE15250')).toBeNull();
  expect(await findMetroStation(bundle, 'TRTC-XX99')).toBeNull();
});

test('every platform has trains on every kind of day, each destination once', async () => {
  const faulty = [];
  for (const { id } of platformsOf(network.lines)) {
    for (const { weekdays, trains } of trainDayKinds(await trainsFrom(id))) {
      const distinct = new Set(trains.map(({ headsign, express }) => headsign.zh + express));
      if (trains.length === 0 || distinct.size < trains.length) faulty.push(`${id} on ${weekdays}`);
    }
  }
  expect(faulty).toEqual([]);
}, 60_000);

test('the light-rail loop has trains both ways round', async () => {
  const trains = trainsOn(THURSDAY, await trainsFrom('KLRT-C1'));
  expect(trains.map(({ headsign }) => headsign.zh)).toEqual(['籬仔內(順行)', '籬仔內(逆行)']);
});

test.each([
  ['TRTC-R10', ['北投 淡水', '大安 象山']],
  ['TRTC-O07', []],
  ['TRTC-G03', []],
  ['KLRT-C1', []],
])('at %s, trains that turn back early are told from branches', async (id, expected) => {
  const all = trainsOn(THURSDAY, await trainsFrom(id));
  const turns = all.flatMap((trains) => {
    const longer = longerRunOf(trains, all, network.lines);
    return longer ? `${trains.headsign.zh} ${longer.headsign.zh}` : [];
  });
  expect(turns).toEqual(expected);
});

test('expresses call at the airport and pass Sanchong', () => {
  const served = codes(platformsOf(network.lines).filter(({ express }) => express));
  expect(served.slice(0, 5)).toEqual(['A1', 'A3', 'A8', 'A12', 'A13']);
});

test('a branch is listed from its junction', () => {
  const [, branch] = sectionsOf(network.lines.find(({ line }) => line.id === 'TRTC-O'));
  expect(codes(branch)).toEqual(['O12', 'O50', 'O51', 'O52', 'O53', 'O54']);
});

test('a rider far from any metro has no nearest station', () => {
  expect(nearestPlatform(network, { lat: 25.0468, lon: 121.5172 }).stop.name.zh).toBe('台北車站');
  expect(nearestPlatform(network, { lat: 23.993, lon: 121.601 })).toBeUndefined();
});

describe.skipIf(!nationalSnapshotDir)('on the national data', () => {
  test('no last train is later than stated, and nearly all times are the same', async () => {
    const differences = [];
    for (const feed of ['TRTC', 'NTMC', 'TMRT', 'KRTC']) {
      const file = `${snapshotDir}/tdx/v2/Rail/Metro/FirstLastTimetable/${feed}.json.gz`;
      for (const record of JSON.parse(gunzipSync(readFileSync(file)).toString())) {
        if (!record.ServiceDay.Thursday || record.StationID === record.DestinationStaionID)
          continue;
        const { first, last } = trainsOn(
          THURSDAY,
          await trainsFrom(`${feed}-${record.StationID}`),
        ).find(({ headsign }) => headsign.zh === record.DestinationStationName.Zh_tw);
        const statedLast = parseClock(record.LastTrainTime);
        differences.push({
          first: first - parseClock(record.FirstTrainTime),
          last: last - statedLast - (statedLast < first ? MINUTES_PER_DAY : 0),
        });
      }
    }
    expect(differences.filter(({ last }) => last > 0 || last < -5)).toEqual([]);
    const same = differences.filter(({ first, last }) => first === 0 && last === 0);
    expect(same.length / differences.length).toBeGreaterThan(0.95);
  }, 60_000);

  test("Taipei's and Kaohsiung's official maps are bundled", async () => {
    expect(await systemsWithOfficialMap(bundle)).toEqual(expect.arrayContaining(['TRTC', 'KRTC']));
  });
});
