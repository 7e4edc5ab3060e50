import type { CityCode, Name } from '@lailo/transit';

export type Pier = [id: string, zh: string, en: string, lat: number, lon: number];

export interface Ferry {
  name: Name;
  city: CityCode;
  piers: [Pier, Pier];
  /** The crossing and the usual gap between boats. */
  minutes: number;
  every: number;
  /** The hours in which boats run all week and all year. Some run later. */
  hours: [first: string, last: string];
}

/**
 * The crossings that are part of a city's everyday transport. TDX's bus and metro data has none, so
 * their service is as travel guides give it.
 */
export const FERRIES: Ferry[] = [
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
