import type { MetroFeed } from '@lailo/tdx/static';
import type { CityCode, Operator } from '@lailo/transit';

interface MetroSystem {
  city: CityCode;
  operator: Operator;
}

function system(city: CityCode, id: string, zh: string, en: string, url: string): MetroSystem {
  return { city, operator: { id, name: { zh, en }, phone: null, url } };
}

const NEW_TAIPEI = system(
  'NewTaipei',
  'NTMC',
  '新北捷運',
  'New Taipei Metro',
  'https://www.ntmetro.com.tw/',
);
const KAOHSIUNG = system(
  'Kaohsiung',
  'KRTC',
  '高雄捷運',
  'Kaohsiung Metro',
  'https://www.krtc.com.tw/',
);

/** Light rail belongs to its city's system. */
export const METRO_SYSTEMS: Record<MetroFeed, MetroSystem> = {
  TRTC: system('Taipei', 'TRTC', '臺北捷運', 'Taipei Metro', 'https://www.metro.taipei/'),
  NTMC: NEW_TAIPEI,
  NTDLRT: NEW_TAIPEI,
  NTALRT: NEW_TAIPEI,
  TYMC: system('Taoyuan', 'TYMC', '桃園捷運', 'Taoyuan Metro', 'https://www.tymetro.com.tw/'),
  TMRT: system('Taichung', 'TMRT', '臺中捷運', 'Taichung Metro', 'https://www.tmrt.com.tw/'),
  KRTC: KAOHSIUNG,
  KLRT: KAOHSIUNG,
};

/** Kaohsiung publishes neither colours nor English names. */
export const UNSTATED_LINE_FACTS: Record<string, { colour: string; en: string }> = {
  'KRTC-R': { colour: '#e20b65', en: 'Red Line' },
  'KRTC-O': { colour: '#faa73f', en: 'Orange Line' },
  'KLRT-C': { colour: '#7cbd52', en: 'Circular Light Rail' },
};

export const UNKNOWN_LINE_COLOUR = '#6b7280';
