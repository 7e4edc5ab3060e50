import {
  distanceMetres,
  parseClock,
  type CityCode,
  type Name,
  type Route,
  type Stop,
} from '@lailo/transit';
import type { TimedPattern } from './timing.ts';

type Pier = [id: string, zh: string, en: string, lat: number, lon: number];

interface Ferry {
  name: Name;
  city: CityCode;
  piers: [Pier, Pier];
  /** The crossing and the usual gap between boats. */
  minutes: number;
  every: number;
  /** The hours in which boats run all week and all year. Some run later. */
  hours: [first: string, last: string];
}

/** The crossings that are part of a city's everyday transport. TDX's bus and metro data has none. */
const FERRIES: Ferry[] = [
  {
    name: { zh: '旗津渡輪', en: 'Cijin Ferry' },
    city: 'Kaohsiung',
    piers: [
      ['GUSHAN', '鼓山輪渡站', 'Gushan Ferry Pier', 22.6197, 120.2701],
      ['CIJIN', '旗津輪渡站', 'Cijin Ferry Pier', 22.6139, 120.2697],
    ],
    minutes: 7,
    every: 10,
    hours: ['05:00', '26:00'],
  },
  {
    name: { zh: '中洲渡輪', en: 'Jhongjhou Ferry' },
    city: 'Kaohsiung',
    piers: [
      ['CIANJHEN', '前鎮輪渡站', 'Cianjhen Ferry Pier', 22.5873, 120.3064],
      ['JHONGJHOU', '中洲輪渡站', 'Jhongjhou Ferry Pier', 22.5737, 120.3002],
    ],
    minutes: 10,
    every: 60,
    hours: ['06:00', '21:30'],
  },
  {
    name: { zh: '八里渡船', en: 'Bali Ferry' },
    city: 'NewTaipei',
    piers: [
      ['TAMSUI', '淡水渡船頭', 'Tamsui Ferry Pier', 25.17, 121.4388],
      ['BALI', '八里渡船頭', 'Bali Ferry Pier', 25.1597, 121.4356],
    ],
    minutes: 10,
    every: 15,
    hours: ['07:00', '19:00'],
  },
];

const DAILY = { weekdays: 0b1111111, holidays: true, added: [], cancelled: [], doubtful: [] };
const PIER_TO_STOP_METRES = 1000;
const ID_PREFIX = 'FERRY-';

export function isFerry({ id }: Route): boolean {
  return id.startsWith(ID_PREFIX);
}

function crossingsOf({ name, city, piers, minutes, every, hours }: Ferry): TimedPattern[] {
  const [near, far] = piers.map(([id, zh, en, lat, lon]): Stop => {
    const unknown = { heading: null, townId: null, siteId: 0 };
    return { id: ID_PREFIX + id, kind: 'bus', name: { zh, en }, lat, lon, city, ...unknown };
  }) as [Stop, Stop];
  const route: Route = {
    id: far.id,
    name,
    region: city,
    origin: near.name,
    destination: far.name,
    mode: 'bus',
    road: null,
    operators: [],
    line: null,
  };
  const [start, end] = hours.map((clock) => parseClock(clock)!) as [number, number];
  const band = { service: DAILY, start, end, minMinutes: every, maxMinutes: every };
  return ([0, 1] as const).map((direction) => {
    const stops = direction === 0 ? [near, far] : [far, near];
    const calls = stops.map((stop, index) => ({
      stop,
      stopId: stop.id,
      order: index + 1,
      sequence: index + 1,
      visit: 1,
      boarding: 'both' as const,
      runSeconds: index * minutes * 60,
    }));
    return {
      route,
      pattern: { id: `${route.id}.${direction}`, direction, headsign: stops[1]!.name, calls },
      timing: { source: 'customary', trips: [], bands: [band] },
    };
  });
}

/** Both ways of each ferry that can be reached from one of the stops. */
export function ferryCrossings(stops: readonly Stop[]): TimedPattern[] {
  const isReached = ([, , , lat, lon]: Pier): boolean =>
    stops.some((stop) => distanceMetres(stop, { lat, lon }) <= PIER_TO_STOP_METRES);
  return FERRIES.filter(({ piers }) => piers.some(isReached)).flatMap(crossingsOf);
}
