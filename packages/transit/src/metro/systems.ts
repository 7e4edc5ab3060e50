import type { CityCode } from '../cities.ts';

/** Each is its operator's id. From north to south. */
export const METRO_SYSTEM_IDS = ['TRTC', 'NTMC', 'TYMC', 'TMRT', 'KRTC'] as const;
export type MetroSystemId = (typeof METRO_SYSTEM_IDS)[number];

const CATCHMENTS: Partial<Record<MetroSystemId, CityCode[]>> = {
  TYMC: ['Taoyuan', 'Hsinchu', 'HsinchuCounty'],
  TMRT: ['MiaoliCounty', 'Taichung', 'ChanghuaCounty', 'NantouCounty', 'YunlinCounty'],
  KRTC: ['Chiayi', 'ChiayiCounty', 'Tainan', 'Kaohsiung', 'PingtungCounty', 'TaitungCounty'],
};

/** The system that a city's riders most likely mean. In New Taipei that is Taipei's. */
export function systemOfCity(city: CityCode): MetroSystemId {
  return METRO_SYSTEM_IDS.find((id) => CATCHMENTS[id]?.includes(city)) ?? 'TRTC';
}
