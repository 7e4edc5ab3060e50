import type { Region } from '@lailo/transit';
import type { Feed, FeedContext, FeedRequest } from '../feed.ts';
import { arrivalRows } from './arrival-rows.ts';
import { DailyTimetable } from './daily-timetable.ts';
import type { Scene } from './model.ts';
import { Network } from './network.ts';
import { retimeOrderSchema } from './orders.ts';
import { busPath, cityFor, regionsWith } from './regions.ts';
import { Roads } from './roads.ts';
import { Traffic } from './traffic.ts';
import { positionRows, stopEventRows } from './vehicle-rows.ts';

type Resource = (region: Region, request: FeedRequest) => object[];

/** Served from the snapshot. A region that it has no file for gets an empty list. */
const RECORDED = [
  'Route',
  'StopOfRoute',
  'DisplayStopOfRoute',
  'Stop',
  'Station',
  'Shape',
  'Schedule',
  'Operator',
  'RouteFare',
  'Alert',
];
const TAINAN_ALERTS = '/v3/Bus/Alert/City/Tainan';
/** Around the app's starting position. On the whole country, they take too long to load on demand. */
const FIRST_ASKED: Region[] = ['Taipei', 'NewTaipei', 'InterCity'];

export function createBusFeed({ snapshot, clock }: FeedContext): Feed {
  const network = new Network(snapshot);
  const traffic = new Traffic(network, clock);
  const roads = new Roads(network);
  const timetable = new DailyTimetable(network, clock);
  for (const region of FIRST_ASKED) network.routesIn(region);
  roads.shapesIn('Taipei');

  const paths: Feed['paths'] = {
    [TAINAN_ALERTS]: () => snapshot.read(TAINAN_ALERTS) ?? { Items: [] },
  };
  function serve(name: string, rows: Resource): void {
    paths[`/v2/Bus/${name}/City/:city`] = (request) =>
      rows(cityFor(name, request.params.city), request);
    if (regionsWith(name).includes('InterCity')) {
      paths[busPath(name, 'InterCity')] = (request) => rows('InterCity', request);
    }
  }
  function serveLive(name: string, rows: (scene: Scene) => object[]): void {
    serve(name, (region, { wanted }) =>
      network.routesIn(region, wanted('RouteUID')).flatMap((route) => rows(traffic.sceneOf(route))),
    );
  }

  for (const name of RECORDED) serve(name, (region) => network.records(name, region));
  serveLive('EstimatedTimeOfArrival', arrivalRows);
  serveLive('RealTimeByFrequency', (scene) => positionRows(scene, roads));
  serveLive('RealTimeNearStop', stopEventRows);
  serve('DailyTimeTable', (region, { wanted }) => timetable.rows(region, wanted('RouteUID')));

  return {
    paths,
    controls: {
      ...traffic.controls,
      'bus/retime': (body) => timetable.retime(retimeOrderSchema.parse(body)),
    },
    reset() {
      traffic.reset();
      timetable.reset();
    },
  };
}
