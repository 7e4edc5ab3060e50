import { CITY_CODES, REGIONS, type Region } from '@lailo/transit';
import { BadRequest } from '../feed.ts';

/** Which optional fields a source fills in its live rows. */
export type Dialect = 'taipei' | 'taichung' | 'tainan' | 'highwayBureau';

export interface Source {
  dialect: Dialect;
  refreshSeconds: number;
}

// Taoyuan, Kaohsiung and the islands were never recorded, so they borrow a neighbour's dialect.
const OWN_SYSTEMS: Partial<Record<Region, Source>> = {
  Taipei: { dialect: 'taipei', refreshSeconds: 10 },
  NewTaipei: { dialect: 'taipei', refreshSeconds: 10 },
  Taoyuan: { dialect: 'taichung', refreshSeconds: 30 },
  Taichung: { dialect: 'taichung', refreshSeconds: 20 },
  Tainan: { dialect: 'tainan', refreshSeconds: 20 },
  Kaohsiung: { dialect: 'taichung', refreshSeconds: 30 },
  KinmenCounty: { dialect: 'taichung', refreshSeconds: 30 },
  LienchiangCounty: { dialect: 'tainan', refreshSeconds: 20 },
};
const HIGHWAY_BUREAU: Source = { dialect: 'highwayBureau', refreshSeconds: 30 };

export function sourceOf(region: Region): Source {
  return OWN_SYSTEMS[region] ?? HIGHWAY_BUREAU;
}

const allBut = (...lacking: Region[]): Region[] =>
  REGIONS.filter((region) => !lacking.includes(region));

const COVERAGE: Record<string, readonly Region[]> = {
  Station: allBut('LienchiangCounty'),
  DisplayStopOfRoute: ['Taipei', 'NewTaipei', 'Taoyuan', 'Taichung', 'Tainan'],
  DailyTimeTable: allBut('Taipei', 'NewTaipei', 'Tainan', 'KinmenCounty', 'LienchiangCounty'),
  RouteFare: allBut('Tainan', 'Keelung', 'LienchiangCounty'),
  Alert: allBut('Tainan', 'KinmenCounty', 'LienchiangCounty'),
};

export function regionsWith(resource: string): readonly Region[] {
  return COVERAGE[resource] ?? REGIONS;
}

/** Refuses a city that the resource lacks, as TDX does. */
export function cityFor(resource: string, city: string | undefined): Region {
  const accepted = CITY_CODES.filter((code) => regionsWith(resource).includes(code));
  const found = accepted.find((code) => code === city);
  if (found) return found;
  throw new BadRequest(`City: '${city}' is not accepted but ${accepted.join(', ')}`);
}

export function busPath(resource: string, region: Region): string {
  return `/v2/Bus/${resource}/${region === 'InterCity' ? region : `City/${region}`}`;
}
