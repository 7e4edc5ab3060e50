import { routeWords, searchNetwork } from '@lailo/network/search';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { build, busFiles, metroFiles } from '../testing/build.ts';
import { operator, position, sequence, stop, street } from '../testing/records.ts';

const TAICHUNG = [-82_000, -100_000];

function routesNamed(prefix, names) {
  return names.map((name) => sequence(prefix + name, street(prefix)));
}

function station(StationID, name, ...place) {
  const [Zh_tw, En] = name.split('|');
  return {
    Sequence: 1,
    StationID,
    StationName: { Zh_tw, En },
    StationPosition: position(...place),
  };
}

async function network() {
  const downtown = [
    '臺北車站(忠孝)|Taipei Main Sta. (Zhongxiao)',
    '西門國小',
    '捷運西門站|MRT Ximen Sta.',
  ];
  const metro = [
    station('BL12', '台北車站|Taipei Main Station', 0),
    station('BL11', '西門|Ximen', 1000),
  ];
  const terminals = [stop('THB1', '市府轉運站', 3000), stop('THB2', '礁溪轉運站', 27_000, -24_000)];
  const { bundle } = await build(
    busFiles('Taipei', {
      StopOfRoute: [
        ...routesNamed('TPE', [
          '218',
          '307西藏三民',
          '市民小巴18',
          '小18',
          '182',
          '18',
          '藍10',
          '1-8',
        ]),
        sequence('TPE307', street('E', downtown)),
        sequence('TPE307', street('W', downtown).toReversed(), { Direction: 1 }),
      ],
    }),
    busFiles('NewTaipei', { StopOfRoute: routesNamed('NWT', ['藍1']) }),
    busFiles('HsinchuCounty', {
      StopOfRoute: [sequence('HSQ60', street('HSQ', ['新竹60高地', '竹北']))],
    }),
    busFiles('Taichung', {
      StopOfRoute: routesNamed('TXG', ['307', '藍1', '黃1', '黃2', '黃3', '黃4']),
    }),
    busFiles('InterCity', {
      StopOfRoute: [sequence('THB1572', terminals, { Operators: [operator('1', '首都客運')] })],
    }),
    metroFiles('TRTC', {
      Station: metro,
      Line: [{ LineID: 'BL', LineName: { Zh_tw: '板南線' } }],
      StationOfLine: [{ LineID: 'BL', Stations: metro }],
    }),
    {
      'tdx/v3/Rail/TRA/Station.json.gz': { Stations: [station('1000', '臺北|Taipei', 50)] },
      'tdx/v2/Rail/THSR/Station.json.gz': [
        station('1000', '台北|Taipei', 60),
        station('1040', '台中|Taichung', ...TAICHUNG),
      ],
    },
  );
  return bundle;
}

test.each([
  ['307', 'Taipei', 'TPE307 TXG307 TPE307西藏三民'],
  [' ３０ ７', 'NewTaipei', 'TPE307 TXG307 TPE307西藏三民'],
  ['307', 'ChanghuaCounty', 'TXG307 TPE307 TPE307西藏三民'],
  ['臺中 307', 'Taipei', 'TXG307'],
  ['新竹60', 'Taipei', 'HSQ60'],
  ['台北市民小巴18', 'Taichung', 'TPE市民小巴18'],
  ['18', 'Taipei', 'TPE18 TPE小18 TPE市民小巴18 TPE182 TPE218'],
  ['1-8', 'Taipei', 'TPE1-8'],
  ['藍1', 'Taipei', 'NWT藍1 TXG藍1 TPE藍10'],
  ['BLUE 1', 'Taipei', 'NWT藍1 TXG藍1 TPE藍10'],
  ['藍線', 'Taipei', 'TRTC-BL'],
  ['首都', 'Taipei', 'THB1572'],
  ['首都1572', 'Taipei', 'THB1572'],
  ['礁溪', 'Taipei', 'THB1572'],
  ['台北到宜蘭', 'Taipei', 'THB1572'],
])('"%s" in %s finds the routes %s', async (text, city, expected) => {
  const { routes } = await searchNetwork(await network(), text, { city });
  expect(routes.map(({ id }) => id).join(' ')).toBe(expected);
});

test.each([
  ['台北車站', '臺北車站(忠孝)'],
  ['台北火車站', '臺北車站(忠孝)'],
  ['臺北車站（忠孝）', '臺北車站(忠孝)'],
  ['taipei main station', '臺北車站(忠孝)'],
  ['西門', '捷運西門站 西門國小'],
  ['西門捷運站', '捷運西門站'],
])('"%s" finds the sites %s, once each', async (text, expected) => {
  const { stops } = await searchNetwork(await network(), text);
  expect(stops.map(({ name }) => name.zh).join(' ')).toBe(expected);
});

test.each([
  ['台北火車站', 'metro台北車站 tra臺北 thsr台北'],
  ['高鐵臺中', 'thsr台中'],
  ['台中高鐵站', 'thsr台中'],
  ['taichung hsr', 'thsr台中'],
  ['bl11', 'metro西門'],
  ['11', ''],
])('"%s" finds the stations %s', async (text, expected) => {
  const { stations } = await searchNetwork(await network(), text);
  expect(stations.map(({ kind, name }) => kind + name.zh).join(' ')).toBe(expected);
});

test('the group with the best match comes first, and each keeps to the limit', async () => {
  const bundle = await network();
  expect((await searchNetwork(bundle, '礁溪')).groups).toEqual(['stops', 'routes']);
  expect((await searchNetwork(bundle, '新竹60')).groups).toEqual(['stops', 'routes']);
  expect((await searchNetwork(bundle, '1', { limit: 2 })).routes).toHaveLength(2);
});

test.each(['', '  ', '%', "'; --", '\t\n', '🚌', '站'.repeat(10_000)])(
  'text that names nothing finds nothing (%#)',
  async (text) => {
    expect((await searchNetwork(await network(), text)).groups).toEqual([]);
  },
);

test('any text gives whole results', async () => {
  const bundle = await network();
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ maxLength: 2 }));
  const isWhole = async (typed) => {
    const { routes, stops, stations } = await searchNetwork(bundle, typed);
    return [...routes, ...stops, ...stations].every((found) => found.name.zh !== '');
  };
  await fc.assert(fc.asyncProperty(text, isWhole), { seed: 307, numRuns: 300 });
});

test("the keypad starts with the words of the rider's own city", async () => {
  const bundle = await network();
  expect((await routeWords(bundle, 'Taichung'))[0].zh).toBe('黃');
  expect((await routeWords(bundle, 'Taipei'))[0].zh).toBe('紅');
});
