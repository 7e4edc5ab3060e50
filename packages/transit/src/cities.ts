/** TDX's codes for the 22 cities and counties, north to south, then east and the islands. */
export const CITY_CODES = [
  'Taipei',
  'NewTaipei',
  'Keelung',
  'Taoyuan',
  'Hsinchu',
  'HsinchuCounty',
  'MiaoliCounty',
  'Taichung',
  'ChanghuaCounty',
  'NantouCounty',
  'YunlinCounty',
  'Chiayi',
  'ChiayiCounty',
  'Tainan',
  'Kaohsiung',
  'PingtungCounty',
  'YilanCounty',
  'HualienCounty',
  'TaitungCounty',
  'PenghuCounty',
  'KinmenCounty',
  'LienchiangCounty',
] as const;
export type CityCode = (typeof CITY_CODES)[number];

/** Whose feed a route belongs to: a city's, or the Highway Bureau's for coaches. */
export const REGIONS = [...CITY_CODES, 'InterCity'] as const;
export type Region = (typeof REGIONS)[number];

/** Stands for the rider's city until one is known. */
export const DEFAULT_CITY: CityCode = 'Taipei';
