import { CITY_CODES, DEFAULT_CITY, distanceMetres, minBy } from '@lailo/transit';
import type { CityCode, LatLon } from '@lailo/transit';

/** A spot in each city with buses nearby, on the sample network too. */
export const PLACES: Record<CityCode, LatLon & { label: string }> = {
  Taipei: { label: '臺北車站 Taipei', lat: 25.0468, lon: 121.5172 },
  NewTaipei: { label: '蘆洲 New Taipei', lat: 25.0911, lon: 121.4648 },
  Keelung: { label: '基隆 Keelung', lat: 25.1318, lon: 121.7392 },
  Taoyuan: { label: '桃園 Taoyuan', lat: 24.9896, lon: 121.3146 },
  Hsinchu: { label: '新竹 Hsinchu', lat: 24.8028, lon: 120.9713 },
  HsinchuCounty: { label: '竹北 Hsinchu County', lat: 24.808, lon: 121.0403 },
  MiaoliCounty: { label: '竹南 Miaoli', lat: 24.6864, lon: 120.8811 },
  Taichung: { label: '臺中 Taichung', lat: 24.1374, lon: 120.6858 },
  ChanghuaCounty: { label: '員林 Changhua', lat: 23.9615, lon: 120.5697 },
  NantouCounty: { label: '埔里 Nantou', lat: 23.968, lon: 120.9631 },
  YunlinCounty: { label: '斗六 Yunlin', lat: 23.7116, lon: 120.541 },
  Chiayi: { label: '嘉義 Chiayi', lat: 23.4792, lon: 120.442 },
  ChiayiCounty: { label: '朴子 Chiayi County', lat: 23.4594, lon: 120.2477 },
  Tainan: { label: '臺南 Tainan', lat: 22.9972, lon: 120.2118 },
  Kaohsiung: { label: '高雄 Kaohsiung', lat: 22.639, lon: 120.3021 },
  PingtungCounty: { label: '恆春 Pingtung', lat: 22.0031, lon: 120.7455 },
  YilanCounty: { label: '宜蘭 Yilan', lat: 24.7522, lon: 121.7584 },
  HualienCounty: { label: '花蓮 Hualien', lat: 23.9929, lon: 121.6022 },
  TaitungCounty: { label: '臺東 Taitung', lat: 22.7526, lon: 121.1479 },
  PenghuCounty: { label: '馬公 Penghu', lat: 23.5668, lon: 119.5648 },
  KinmenCounty: { label: '金城 Kinmen', lat: 24.4335, lon: 118.3194 },
  LienchiangCounty: { label: '南竿 Matsu', lat: 26.156, lon: 119.9514 },
};

export const ABROAD = { label: 'Outside Taiwan', lat: 35.6812, lon: 139.7671 };

export function cityNearest(position: LatLon | null): CityCode {
  const city = position && minBy(CITY_CODES, (code) => distanceMetres(PLACES[code], position));
  return city ?? DEFAULT_CITY;
}
