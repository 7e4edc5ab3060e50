import { expect, test } from 'vitest';
import { areaOf, cityStations, counterpartOf, matchStations } from './stations.ts';

const station = (zh, en, city, lat = 0, lon = 0) => ({
  name: { zh, en },
  city,
  grade: 1,
  lat,
  lon,
});
const taichung = station('臺中', 'Taichung', 'Taichung', 24.137, 120.687);
const xinwuri = station('新烏日', 'Xinwuri', 'Taichung', 24.11, 120.614);
const STATIONS = [
  station('臺中港', 'Taichung Port', 'Taichung'),
  xinwuri,
  taichung,
  station('左營', 'Zuoying', 'Kaohsiung'),
  station('南澳', "Nan'ao", 'YilanCounty'),
];
const CITIES = [
  { code: 'Kaohsiung', name: { zh: '高雄市', en: 'Kaohsiung' } },
  { code: 'Taichung', name: { zh: '臺中市', en: 'Taichung' } },
];

test.each([
  ['台中', ['臺中', '臺中港', '新烏日']],
  ['高雄', ['左營']],
  ['高鐵左營站', ['左營']],
  [' 南澳火車站 ', ['南澳']],
  ['ＮＡＮ’ＡＯ Station', ['南澳']],
  ['(.*', []],
])('%s finds %j', (text, names) => {
  expect(matchStations(STATIONS, CITIES, text).map(({ name }) => name.zh)).toEqual(names);
});

test('every city with a railway is in an area', () => {
  const cities = ['Keelung', 'HsinchuCounty', 'YunlinCounty', 'PingtungCounty', 'TaitungCounty'];
  expect(cities.map((city) => areaOf({ city })).join()).toBe('north,north,central,south,east');
});

test('the other operator’s station is the namesake, else the nearest, and never far', () => {
  expect(counterpartOf(station('台中', '', '', 24.112, 120.616), STATIONS)).toBe(taichung);
  expect(counterpartOf(station('烏日', '', '', 24.112, 120.616), STATIONS)).toBe(xinwuri);
  expect(counterpartOf(station('花蓮', '', '', 23.993, 121.602), STATIONS)).toBeUndefined();
});

test('a city’s station is its namesake, or else its largest', () => {
  const halt = { ...station('內惟', 'Neiwei', 'Kaohsiung'), grade: 4 };
  const names = cityStations([halt, ...STATIONS], CITIES).map(({ name }) => name.zh);
  expect(names).toEqual(['左營', '臺中']);
});
