import { findRoute, patternsOfRoute, shapeOfPattern } from '@lailo/network';
import { expect, test } from 'vitest';
import { build, busFiles } from '../testing/build.ts';
import { operator, sequence, stop, street, wkt } from '../testing/records.ts';

const stops = street('TPE', [
  '板橋公車站|Banqiao Bus Sta. (West)',
  '西門(中華)|Ximen (Zhonghua)',
  '莊敬里|Zhuangjing',
]);
const route = {
  RouteUID: 'TPE307',
  RouteName: { Zh_tw: '307' },
  DepartureStopNameZh: '板橋',
  DestinationStopNameZh: '撫遠街',
  DestinationStopNameEn: 'Fuyuan St.',
};

test('the plainly named pattern comes first, and a short working names its own end', async () => {
  const StopOfRoute = [
    sequence('TPE307', stops.slice(0, 2), {
      SubRouteUID: 'TPE3071',
      SubRouteName: { Zh_tw: '307區' },
    }),
    sequence('TPE307', stops.toReversed(), { Direction: 1 }),
    sequence('TPE307', stops, { SubRouteName: {} }),
  ];
  const { bundle } = await build(busFiles('Taipei', { Route: [route], StopOfRoute }));
  expect(await patternsOfRoute(bundle, 'TPE307')).toMatchObject([
    { id: 'TPE307.0', headsign: { zh: '撫遠街', en: 'Fuyuan St.' } },
    { id: 'TPE3071.0', headsign: { zh: '西門', en: 'Ximen' } },
    { id: 'TPE307.1', headsign: { zh: '板橋', en: 'Banqiao Bus Sta.' } },
  ]);
});

test('ends that are stated backwards follow the stops', async () => {
  const StopOfRoute = [sequence('TPE307', stops.toReversed())];
  const { bundle } = await build(busFiles('Taipei', { Route: [route], StopOfRoute }));
  expect(await findRoute(bundle, 'TPE307')).toMatchObject({ destination: { zh: '板橋' } });
  expect(await patternsOfRoute(bundle, 'TPE307')).toMatchObject([{ headsign: { zh: '板橋' } }]);
});

test('a loop with gaps, stray spaces and an unsurveyed stop reads in order', async () => {
  const loop = [
    stop('TNN1', '火車站', 0, 0, { StopSequence: 9 }),
    stop('TNN1', '火車站', 0, 0, { StopSequence: 1 }),
    stop('TNN2', ' 石𥕢 ', 500, 0, { StopSequence: 4 }),
    stop('TNN3', '未測量', 0, 0, {
      StopSequence: 5,
      StopPosition: { PositionLat: 0, PositionLon: 0 },
    }),
  ];
  const StopOfRoute = [
    sequence('TNN0', loop, { Direction: 2 }),
    sequence('TNN0', loop.slice(0, 1)),
  ];
  const { bundle } = await build(busFiles('Tainan', { StopOfRoute }));
  expect(await patternsOfRoute(bundle, 'TNN0')).toMatchObject([
    {
      direction: 0,
      calls: [
        { order: 1, sequence: 1, visit: 1 },
        { order: 2, sequence: 4, stop: { name: { zh: '石𥕢', en: '石𥕢' } } },
        { order: 3, sequence: 9, visit: 2, stopId: 'TNN1' },
      ],
    },
  ]);
});

test.each([
  ['InterCity', ['boardOnly', 'both', 'alightOnly']],
  ['Taipei', ['both', 'both', 'both']],
])('boarding rules in %s read as %j', async (region, expected) => {
  const flagged = stops.map((each, index) => ({ ...each, StopBoarding: 1 - index }));
  const { bundle } = await build(busFiles(region, { StopOfRoute: [sequence('THB1', flagged)] }));
  const [{ calls }] = await patternsOfRoute(bundle, 'THB1');
  expect(calls.map((call) => call.boarding)).toEqual(expected);
});

test("regions' operator numbers don't collide, and a company's contacts carry across them", async () => {
  const runBy = (id, ...Operators) => [sequence(id, street(id), { Operators })];
  const { bundle } = await build(
    busFiles('Taipei', {
      StopOfRoute: runBy('TPE1', operator('1', '首都客運')),
      Operator: [{ ...operator('1', '首都客運'), OperatorPhone: '0800-000-866' }],
    }),
    busFiles('InterCity', {
      StopOfRoute: runBy('THB1', operator('1', '國光客運'), operator('2', '首都客運')),
    }),
  );
  expect((await findRoute(bundle, 'THB1')).operators).toMatchObject([
    { name: { zh: '國光客運' }, phone: null },
    { name: { zh: '首都客運' }, phone: '0800-000-866' },
  ]);
});

test("patterns on one road share the route's shape", async () => {
  const { bundle } = await build(
    busFiles('Taipei', {
      StopOfRoute: [sequence('TPE1', stops), sequence('TPE1', stops)],
      Shape: [
        { RouteUID: 'TPE1', Geometry: wkt([0, 0], [250, 90], [500, 0], [750, 1], [1000, 0]) },
      ],
    }),
  );
  expect(await shapeOfPattern(bundle, 'TPE1.0.2')).toHaveLength(4);
  expect(await bundle.all('SELECT key FROM shapes')).toHaveLength(1);
});
